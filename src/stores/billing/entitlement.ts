import { entitlementFrom } from '../../core/entitlement';
import type { Purchase } from '../../core/entitlement';
import type { Services } from '../../services/Services';
import type { Notices } from '../toasts';
import type { Preferences } from '../preferences';
import type { PlanRecord } from '../persisted/schemas';
import type { Readable, Store } from '../store';

/** The cached entitlement and its lapse. */
export interface Plan {
  record: Readable<PlanRecord>;
  /** Adds to what is cached; nothing but the end of a month takes Pro away. */
  credit(purchases: Purchase[]): void;
  check(): Promise<void>;
  checkIfExpired(): void;
  dismissLapse(): void;
}

export function createPlan(
  { billing, clock }: Services,
  record: Store<PlanRecord>,
  preferences: Preferences,
  notices: Notices,
): Plan {
  function credit(purchases: Purchase[]): void {
    const cached = record.get();
    const next = entitlementFrom([cached, ...purchases], clock.now());
    const lapseUnseen = next.tier === 'free' && (cached.tier === 'pro' || cached.lapseUnseen);
    record.set({ ...next, lapseUnseen });
    preferences.enforceFreeLimit();
  }

  // The store is asked first: it may know of a renewal, or of a purchase that ended after a kill.
  async function check(): Promise<void> {
    const known = await billing.getEntitlement().catch(notices.faultOf('store'));
    credit(known ? [known] : []);
  }

  return {
    record,
    credit,
    check,
    checkIfExpired() {
      if (clock.now() >= (record.get().expiresAt ?? Infinity)) void check();
    },
    dismissLapse: () => record.set({ ...record.get(), lapseUnseen: false }),
  };
}
