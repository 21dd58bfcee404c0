import type { Device } from './Device';
import { sensors } from './sensors';

export const systemDevice: Device = {
  ...sensors,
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
