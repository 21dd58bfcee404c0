import type { AlertRequest } from '../../core/alertRequest';
import type { Timers } from '../../core/everySecond';
import type { AlertScheduler, Permission } from './AlertScheduler';
import { createInMemoryScheduler } from './inMemory';

export interface LocalScheduler extends AlertScheduler {
  /** What has rung as the clock advanced, oldest first. */
  readonly fired: AlertRequest[];
  setPermission(permission: Permission): void;
}

/** Rings nothing real. Give it a fake clock and advance that to fire its alerts. */
export function createLocalScheduler(clock: Timers): LocalScheduler {
  const fired: AlertRequest[] = [];
  let permission: Permission = 'undetermined';
  let onPermissionChange: (() => void) | undefined;

  return {
    ...createInMemoryScheduler(clock, {
      readPermission: () => permission,
      async requestPermission() {
        if (permission === 'undetermined') permission = 'granted';
      },
      async watchPermission(onChange) {
        onPermissionChange = onChange;
      },
      ring: (alert) => fired.push(alert),
    }),
    needsOpenPage: false,
    fired,
    setPermission(next) {
      permission = next;
      onPermissionChange?.();
    },
  };
}
