// A calendar trigger, as TriggerRecords.swift hands it to iOS.
import { wallClock } from './oracle';

const KNOWN_ZONES = new Set(['UTC', ...Intl.supportedValuesOf('timeZone')]);

/** `TimeZone(identifier:)` gives nil for a name that it does not know, which means the device's. */
function offsetOf({ timezone }, deviceZone, ms) {
  const zone = KNOWN_ZONES.has(timezone) ? timezone : deviceZone;
  return zone === 'UTC' ? 0 : wallClock(ms, zone).offsetMs;
}

/** The first instant after `afterMs` at which the trigger's fields match the wall clock. */
export function nextMatch(trigger, deviceZone, afterMs) {
  const { year, month, day, hour, minute, second = 0 } = trigger;
  const offsetMs = offsetOf(trigger, deviceZone, afterMs);
  const intoDay = ((hour ?? 0) * 3600 + (minute ?? 0) * 60 + second) * 1000 - offsetMs;
  if (year !== undefined) return Date.UTC(year, month - 1, day) + intoDay;
  const every = hour !== undefined ? 86_400_000 : minute !== undefined ? 3_600_000 : 60_000;
  return (Math.floor((afterMs - intoDay) / every) + 1) * every + intoDay;
}
