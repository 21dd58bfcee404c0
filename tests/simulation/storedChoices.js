import { rows, walkAlerts } from '../support/oracle';

const KEYS = ['settings', 'timeframes', 'entitlement', 'time-stop'];

function parse([settingsData, timeframesData, entitlement, timeStop]) {
  const settings = settingsData ?? { alertsOn: true, shortMode: false };
  const timeframes = (timeframesData ?? rows({ '1H': {} })).map((row) =>
    entitlement?.tier === 'pro' ? row : { ...row, sound: 'tick' },
  );
  const ringing = timeframes
    .filter((row) => settings.alertsOn && row.enabled)
    .map(({ id, offsetSec, sound }) => [
      id,
      offsetSec,
      sound,
      settings.shortMode && ['1m', '5m'].includes(id),
    ]);
  return {
    /** The same for choices that ring the same. */
    key: JSON.stringify(ringing),
    timeStop,
    walk: (afterMs, options) => walkAlerts(timeframes, settings, afterMs, options),
  };
}

/** Reads what the trader has chosen from the phone's disk, and never from the app. */
export function createChoiceReader({ disk }) {
  let texts = [];
  let choices;
  return () => {
    if (!choices || KEYS.some((key, place) => disk.get(`candle-close.${key}`) !== texts[place])) {
      texts = KEYS.map((key) => disk.get(`candle-close.${key}`));
      choices = parse(texts.map((text) => text && JSON.parse(text).data));
    }
    return choices;
  };
}
