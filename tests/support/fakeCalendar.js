// A calendar trigger, as TriggerRecords.swift hands it to iOS.
import { wallClock } from './oracle';

/** `TimeZone(identifier:)` gives nil for a name that it does not know, which means the device's. */
function zoneOf({ timezone }, deviceZone) {
  const known = ['UTC', 'GMT', ...Intl.supportedValuesOf('timeZone')];
  return timezone === 'UTC' || known.includes(timezone) ? timezone : deviceZone;
}

/** The first instant after `afterMs` at which the trigger's fields match the wall clock. */
export function nextMatch(trigger, deviceZone, afterMs) {
  const { year, month, day, hour, minute, second = 0 } = trigger;
  const { offsetMs } = wallClock(afterMs, zoneOf(trigger, deviceZone));
  const intoDay = ((hour ?? 0) * 3600 + (minute ?? 0) * 60 + second) * 1000 - offsetMs;
  if (year !== undefined) return Date.UTC(year, month - 1, day) + intoDay;
  const every = hour !== undefined ? 86_400_000 : minute !== undefined ? 3_600_000 : 60_000;
  return (Math.floor((afterMs - intoDay) / every) + 1) * every + intoDay;
}
