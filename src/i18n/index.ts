import { createInstance } from 'i18next';

import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } };
export type Language = keyof typeof resources;

/** The first of the device's languages that the app speaks, or English. */
export function pickLanguage(codes: readonly string[]): Language {
  return codes.find((code): code is Language => code in resources) ?? 'en';
}

// No string takes a `count`: Hermes has no Intl.PluralRules.
export const i18n = createInstance();
void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For text made outside React. Components call `useTranslation`, which redraws on a change. */
export const { t } = i18n;
