// The two patches in patches/ must be applied, and their libraries compiled from that source.
import { readFileSync } from 'node:fs';

import { runOffline } from '../../scripts/expo';

const source = (path) => readFileSync(`node_modules/${path}`, 'utf8');

function builtFromSource(platform) {
  const cli = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking');
  const linked = JSON.parse(runOffline(cli, ['resolve', '--platform', platform, '--json']));
  return linked.configuration?.buildFromSource;
}

test('on iOS the handler’s answer runs on the main queue, like every other use of its tasks', () => {
  expect(
    source('expo-notifications/ios/ExpoNotifications/Notifications/Handler/HandlerModule.swift'),
  ).toMatch(/AsyncFunction\("handleNotificationAsync"\)[^]+?\n {4}}\n {4}\.runOnQueue\(\.main\)/);
  expect(builtFromSource('apple')).toEqual(['expo-notifications']);
});

test('on Android finished work is not mistaken for the top-up that is running', () => {
  const folder = 'expo-background-task/android/src/main/java/expo/modules/backgroundtask';
  expect(source(`${folder}/BackgroundTaskScheduler.kt`)).toMatch(
    /return workInfos\.firstOrNull \{.*RUNNING.*ENQUEUED \}/,
  );
  expect(builtFromSource('android')).toEqual(['expo-background-task']);
});
