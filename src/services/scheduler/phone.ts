import type * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import type { AlertRequest } from '../../core/alertRequest';
import { DEFAULT_SOUND, SOUNDS } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';
import { t } from '../../i18n';
import type { AlertScheduler, Permission, SchedulerHooks } from './AlertScheduler';

/** Read-back loses the sound's name, and on iOS the time, so both also travel in `content.data`. */
const CarriedData = v.object({ fireAt: v.number(), sound: v.picklist(SOUNDS) });

// Android fixes a channel's sound when it is created: a changed sound needs a new version here.
const channelId = (sound: SoundName): string => `alert-${sound}-v1`;
const soundFile = (sound: SoundName): string => `${sound}.wav`;

function readRequest({ identifier, content }: Notifications.NotificationRequest): AlertRequest {
  const carried = v.safeParse(CarriedData, content.data);
  return {
    notificationId: identifier,
    title: content.title ?? '',
    // iOS reads an absent body back as null or as an empty string.
    body: content.body || undefined,
    // A request without our data counts as long overdue, so that its lane cancels or rewrites it.
    ...(carried.success ? carried.output : { fireAt: 0, sound: DEFAULT_SOUND }),
  };
}

function readPermission(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === 'granted') return 'granted';
  // Android says "denied" before its first prompt, and `granted` with notifications switched off.
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

/** Callers that overlap share one call, so that a burst of 60 requests makes it once. */
function shared<T>(call: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | null = null;
  return () => (running ??= call().finally(() => (running = null)));
}

export function createPhoneScheduler(api: typeof Notifications, os: string): AlertScheduler {
  let channelNames = '';
  let hooks: SchedulerHooks | undefined;

  // Set before anything has loaded, because with no handler an open app swallows its alerts.
  // The system plays the sound in the foreground too; the app adds none of its own.
  api.setNotificationHandler({
    async handleNotification({ request }) {
      const ring = (await hooks?.onDue(readRequest(request))) ?? true;
      hooks?.onChange();
      return {
        shouldShowBanner: ring,
        shouldShowList: ring,
        shouldPlaySound: ring,
        shouldSetBadge: false,
      };
    },
  });

  const prepareChannels = shared(async () => {
    const nameOf = (sound: SoundName): string => t('alert.channel', { sound: t(`sound.${sound}`) });
    const names = SOUNDS.map(nameOf).join();
    if (os !== 'android' || names === channelNames) return;
    await Promise.all(
      SOUNDS.map((sound) =>
        api.setNotificationChannelAsync(channelId(sound), {
          name: nameOf(sound),
          importance: api.AndroidImportance.HIGH,
          sound: soundFile(sound),
          enableVibrate: true,
        }),
      ),
    );
    channelNames = names;
  });

  const permissionStatus = shared(async () => readPermission(await api.getPermissionsAsync()));

  return {
    needsOpenPage: false,
    async schedule({ notificationId, fireAt, title, body, sound }) {
      // The library schedules without permission and reports success.
      const [permission] = await Promise.all([permissionStatus(), prepareChannels()]);
      if (permission !== 'granted') return 'denied';
      await api.scheduleNotificationAsync({
        identifier: notificationId,
        content: {
          title,
          body,
          sound: soundFile(sound),
          data: { fireAt, sound },
          interruptionLevel: 'timeSensitive',
          priority: api.AndroidNotificationPriority.HIGH,
        },
        trigger: {
          type: api.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: channelId(sound),
        },
      });
      return 'scheduled';
    },
    cancel: (notificationId) => api.cancelScheduledNotificationAsync(notificationId),
    cancelAll: () => api.cancelAllScheduledNotificationsAsync(),
    listPending: async () => (await api.getAllScheduledNotificationsAsync()).map(readRequest),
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
      const picked = pick(delivered.map(({ request }) => readRequest(request)));
      // One by one, so that a long list of them holds up no call that sets an alert.
      for (const alert of picked) await api.dismissNotificationAsync(alert.notificationId);
    },
    async silencedSounds() {
      if (os !== 'android') {
        return (await api.getPermissionsAsync()).ios?.allowsSound === false ? [...SOUNDS] : [];
      }
      const quiet = (await api.getNotificationChannelsAsync())
        .filter((channel) => channel.importance < api.AndroidImportance.DEFAULT)
        .map((channel) => channel.id);
      return SOUNDS.filter((sound) => quiet.includes(channelId(sound)));
    },
    attach(next) {
      hooks = next;
    },
  };
}
