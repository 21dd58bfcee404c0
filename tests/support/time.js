export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** `utc('12:00:30')` is on 2027-01-06; `utc('2027-07-01 12:00')` names its own day. */
export const utc = (text) =>
  Date.parse(`${text.includes(' ') ? text.replace(' ', 'T') : `2027-01-06T${text}`}Z`);

/** `12:00:30`, with the milliseconds when there are any. */
export const hms = (ms) => new Date(ms).toISOString().slice(11, 23).replace('.000', '');
