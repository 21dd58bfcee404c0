import { ringKey } from '../../core/alertRequest';
import type { Alert } from '../../core/alertRequest';
import type { Clock } from '../clock/Clock';
import type { AlertScheduler, Permission } from './AlertScheduler';
import { createInMemoryScheduler } from './inMemory';
import { carryOverReload } from './reload.web';

// Safari on iOS has notifications only once the site is installed, and over plain HTTP Chromium
// refuses them for good. Sound alone needs no permission.
const canNotify = (): boolean => isSecureContext && typeof Notification !== 'undefined';

function readPermission(): Permission {
  if (!canNotify()) return 'granted';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function notify(alert: Alert, silent: boolean): Promise<void> {
  if (!canNotify() || Notification.permission !== 'granted') return;
  const options = { body: alert.body, tag: ringKey(alert), icon: 'icons/icon-192.png', silent };
  try {
    new Notification(alert.title, options).onclick = () => window.focus();
  } catch {
    // Chrome on Android refuses the constructor and notifies only through the service worker.
    await (await navigator.serviceWorker.ready).showNotification(alert.title, options);
  }
}

/** Not a timer, which a hidden tab would hold back. */
function nextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise<unknown>((arrived) => (port1.onmessage = arrived)).then(() => port1.close());
}

export function createSystemScheduler(clock: Clock): AlertScheduler {
  const inMemory = createInMemoryScheduler(clock, {
    readPermission,
    carryOver: (pending) => carryOverReload(clock, pending),
    requestPermission: async () => canNotify() && Notification.requestPermission(),
    async watchPermission(onChange) {
      if (!canNotify()) return;
      (await navigator.permissions.query({ name: 'notifications' })).onchange = onChange;
    },
  });
  return {
    ...inMemory,
    needsOpenPage: true,
    notify,
    // Every call here answers at once, so a whole pass would run before the page could draw.
    listPending: () => nextTask().then(inMemory.listPending),
  };
}
