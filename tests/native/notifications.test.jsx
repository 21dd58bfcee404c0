// The phone scheduler through the real JavaScript of expo-notifications, down to its native calls.
import * as Notifications from 'expo-notifications';
import NativeScheduler from 'expo-notifications/build/NotificationScheduler';

import { createPhoneScheduler } from '../../src/services/scheduler/phone';

jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => ({ status: 'granted' }),
}));

const request = {
  notificationId: 'candle-1',
  fireAt: 1_800_000_000_000,
  title: 'Title',
  sound: 'wood',
};
const scheduler = createPhoneScheduler(Notifications, 'ios');

test('the library takes the trigger as a date, and not as one to deliver at once', async () => {
  await scheduler.schedule(request);
  expect(NativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'candle-1',
    expect.objectContaining({
      title: 'Title',
      sound: 'wood.wav',
      interruptionLevel: 'timeSensitive',
    }),
    { type: 'date', timestamp: request.fireAt, channelId: 'alert-wood-v1' },
  );
});

test('the time and sound survive the string that Android reads data back in', async () => {
  const dataString = JSON.stringify({ fireAt: request.fireAt, sound: 'wood' });
  NativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([
    {
      identifier: 'candle-1',
      content: { title: 'Title', body: null, sound: 'custom', dataString },
    },
  ]);
  expect(await scheduler.listPending()).toEqual([request]);
});
