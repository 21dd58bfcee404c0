import type { Migration } from './recordFormat';

// A step spells out its own values, so that a later change of a default cannot change it.

/** Anything but an object is left for the schema to find damaged. */
const addFields =
  (fields: object): Migration =>
  (data) =>
    typeof data === 'object' && data !== null ? { ...fields, ...data } : data;

const forEachRow =
  (migrate: Migration): Migration =>
  (data) =>
    Array.isArray(data) ? data.map(migrate) : data;

export const SETTINGS_MIGRATIONS = [
  addFields({ alertHours: null, lastTimeStopSec: 300, customTimeStopSec: 900 }),
];

export const TIMEFRAMES_MIGRATIONS = [
  forEachRow(addFields({ rings: 'inHours', offByLapse: false })),
];
