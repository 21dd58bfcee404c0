import type * as Notifications from 'expo-notifications';

import type { AlertRequest } from '../../core/alertRequest';
import { SOUNDS } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';
import { t } from '../../i18n';
import type { AlertScheduler, Permission, SchedulerHooks } from './AlertScheduler';
import { channelId, fromNativeRequest, soundFile, toNativeRequest } from './phoneRequest';

/** Reported from a device: AlarmManager holds an alarm to at least this far ahead. */
const ANDROID_MIN_LEAD_MS = 5000;

/** The Do Not Disturb mode that lets chosen channels through. Higher modes let none through. */
const PRIORITY_ONLY = 2;

function readPermission(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === 'granted') return 'granted';
  // Android says "denied" before its first prompt, and `granted` with notifications switched off.
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

export function createPhoneScheduler(api: typeof Notifications, os: string): AlertScheduler {
  /** The name that each Android channel has been given in this run. */
  const channelNames: Partial<Record<SoundName, string>> = {};
  let hooks: SchedulerHooks | undefined;
  /** The durable requests. Android has none: it lists alarms that a force-stop has killed. */
  let onCalendar = new Set<string>();
  let lastPermission: Permission | undefined;
  /** The alerts that the system has been asked to sound and has not yet answered for. */
  const sounding = new Map<string, AlertRequest>();

  // Set before anything has loaded, because with no handler an open app swallows its alerts.
  // The system plays the sound in the foreground too; the app adds none of its own.
  api.setNotificationHandler({
    async handleNotification({ request }) {
      const alert = fromNativeRequest(request);
      const ring = (await hooks?.onDue(alert)) ?? true;
      if (ring) sounding.set(alert.notificationId, alert);
      hooks?.onChange();
      return {
        shouldShowBanner: ring,
        shouldShowList: ring,
        shouldPlaySound: ring,
        shouldSetBadge: false,
      };
    },
    handleSuccess: (id) => void sounding.delete(id),
    // The library throws an alert away when JavaScript takes over 3 s to answer for it.
    handleError(id) {
      const alert = sounding.get(id);
      sounding.delete(id);
      if (alert) hooks?.onDiscarded(alert);
    },
  });

  async function prepareChannel(sound: SoundName): Promise<void> {
    const name = t('alert.channel', { sound: t(`sound.${sound}`) });
    if (os !== 'android' || name === channelNames[sound]) return;
    await api.setNotificationChannelAsync(channelId(sound), {
      name,
      importance: api.AndroidImportance.HIGH,
      sound: soundFile(sound),
      enableVibrate: true,
    });
    channelNames[sound] = name;
  }
  const prepareChannels = (): Promise<unknown> => Promise.all(SOUNDS.map(prepareChannel));

  async function permissionStatus(): Promise<Permission> {
    return (lastPermission = readPermission(await api.getPermissionsAsync()));
  }

  return {
    traits: {
      canRepeat: os === 'ios',
      minLeadMs: os === 'android' ? ANDROID_MIN_LEAD_MS : 0,
      countsIntervals: os === 'ios',
    },
    needsOpenPage: false,
    isDurable: (notificationId) => onCalendar.has(notificationId),
    async schedule(request) {
      // The library schedules without permission and reports success. A yes is taken from the
      // last reading, which each pass begins with, so that a write costs one call.
      if (lastPermission !== 'granted' && (await permissionStatus()) !== 'granted') return 'denied';
      await prepareChannel(request.sound);
      await api.scheduleNotificationAsync(toNativeRequest(api, os, request));
      return 'scheduled';
    },
    cancel: (notificationId) => api.cancelScheduledNotificationAsync(notificationId),
    cancelAll: () => api.cancelAllScheduledNotificationsAsync(),
    async listPending() {
      const listed = await api.getAllScheduledNotificationsAsync();
      const durable = listed.filter(
        ({ trigger }) => trigger && 'type' in trigger && trigger.type === 'calendar',
      );
      onCalendar = new Set(durable.map(({ identifier }) => identifier));
      return listed.map(fromNativeRequest);
    },
    permissionStatus,
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await prepareChannels();
      const ios = { allowAlert: true, allowSound: true };
      return readPermission(await api.requestPermissionsAsync({ ios }));
    },
    async dismissDelivered(pick) {
      if (os !== 'android') return;
      const delivered = await api.getPresentedNotificationsAsync();
      const picked = pick(delivered.map(({ request }) => fromNativeRequest(request)));
      if (picked.length > 1 && picked.length === delivered.length)
        return api.dismissAllNotificationsAsync();
      // One by one, so that a long list of them holds up no call that sets an alert.
      for (const alert of picked) await api.dismissNotificationAsync(alert.notificationId);
    },
    async silencedSounds() {
      const { ios, android } = await api.getPermissionsAsync();
      if (os !== 'android') return ios?.allowsSound === false ? [...SOUNDS] : [];
      await prepareChannels();
      const filter = android?.interruptionFilter ?? 0;
      const isQuiet = (channel: Notifications.NotificationChannel): boolean =>
        channel.importance < api.AndroidImportance.DEFAULT ||
        channel.sound === null ||
        (filter === PRIORITY_ONLY ? !channel.bypassDnd : filter > PRIORITY_ONLY);
      const quiet = (await api.getNotificationChannelsAsync()).filter(isQuiet);
      return SOUNDS.filter((sound) => quiet.some((channel) => channel.id === channelId(sound)));
    },
    attach(next) {
      hooks = next;
    },
  };
}
