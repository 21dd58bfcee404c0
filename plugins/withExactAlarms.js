const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.SCHEDULE_EXACT_ALARM';

/**
 * Exact alarms for Android 12; USE_EXACT_ALARM in app.json covers 13 and later. Without them
 * expo-notifications silently sets inexact ones. app.json cannot give a `maxSdkVersion`.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== PERMISSION,
    );
    const exact = { $: { 'android:name': PERMISSION, 'android:maxSdkVersion': '32' } };
    manifest['uses-permission'] = [...others, exact];
    return mod;
  });
