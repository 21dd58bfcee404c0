import type { Device } from './Device';

export const systemDevice: Device = {
  isForeground: () => !document.hidden,
  onPresenceChange: (listener) => document.addEventListener('visibilitychange', listener),
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  languages: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
  openSettings: null,
  page: {
    setTitle(title) {
      document.title = title;
    },
    setLanguage(code) {
      document.documentElement.lang = code;
    },
  },
};
