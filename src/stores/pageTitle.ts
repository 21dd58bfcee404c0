import { everySecond } from '../core/everySecond';
import { timeLeft } from '../core/format';
import { t } from '../i18n';
import type { Services } from '../services/Services';
import type { Preferences } from './preferences';
import type { Readable } from './store';

/** Keeps the nearest countdown in the browser tab's title. */
export function followInPageTitle(
  { clock, device: { page } }: Services,
  { timeframes }: Preferences,
  language: Readable<string>,
): void {
  if (!page) return;

  const showTitle = (): void => {
    // Each period divides the next, so the shortest one always closes first.
    const nearest = timeframes.get().find((row) => row.enabled);
    const time = nearest && timeLeft(clock.now(), nearest.periodSec);
    page.setTitle(nearest ? t('app.tabTitle', { time, timeframe: nearest.id }) : t('app.name'));
  };
  const showLanguage = (): void => page.setLanguage(language.get());

  // Not from the ticker: that rests in a hidden tab, which is when the title is read.
  everySecond(clock, showTitle);
  timeframes.subscribe(showTitle);
  language.subscribe(showLanguage);
  showTitle();
  showLanguage();
}
