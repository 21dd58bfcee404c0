import type * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import { isCandleAlertId } from '../../core/alertRequest';
import type { AlertRequest } from '../../core/alertRequest';
import { DEFAULT_SOUND, SOUNDS } from '../../core/timeframes';
import type { SoundName } from '../../core/timeframes';

type Api = typeof Notifications;

/** Read-back loses the sound's name, and on iOS the time, so both also travel in `content.data`. */
const CarriedData = v.object({
  fireAt: v.number(),
  repeatMs: v.optional(v.number()),
  sound: v.picklist(SOUNDS),
});

// Android fixes a channel's sound when it is created: a changed sound needs a new version here.
export const channelId = (sound: SoundName): string => `alert-${sound}-v1`;
export const soundFile = (sound: SoundName): string => `${sound}.wav`;

/** A calendar trigger repeats over the first field that it leaves out. */
function calendarFields({ fireAt, repeatMs = Infinity }: AlertRequest): object {
  const date = new Date(fireAt);
  return {
    second: date.getUTCSeconds(),
    ...(repeatMs > 60_000 && { minute: date.getUTCMinutes() }),
    ...(repeatMs > 3_600_000 && { hour: date.getUTCHours() }),
    ...(repeatMs === Infinity && {
      day: date.getUTCDate(),
      month: date.getUTCMonth() + 1,
      year: date.getUTCFullYear(),
    }),
  };
}

/**
 * On iOS a date becomes an interval from now. That suits a Time Stop, which is a length of time,
 * but a candle closes by the clock, so it goes on the UTC calendar.
 */
function usesCalendar(os: string, { notificationId }: AlertRequest): boolean {
  return os === 'ios' && isCandleAlertId(notificationId);
}

export function toNativeRequest(
  api: Api,
  os: string,
  request: AlertRequest,
): Notifications.NotificationRequestInput {
  const { notificationId, fireAt, repeatMs, title, body, sound } = request;
  const { CALENDAR, DATE } = api.SchedulableTriggerInputTypes;
  return {
    identifier: notificationId,
    content: {
      title,
      body,
      sound: soundFile(sound),
      data: { fireAt, sound, ...(repeatMs && { repeatMs }) },
      interruptionLevel: 'timeSensitive',
      priority: api.AndroidNotificationPriority.HIGH,
    },
    trigger: usesCalendar(os, request)
      ? { type: CALENDAR, timezone: 'UTC', repeats: !!repeatMs, ...calendarFields(request) }
      : { type: DATE, date: fireAt, channelId: channelId(sound) },
  };
}

export function fromNativeRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): AlertRequest {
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
