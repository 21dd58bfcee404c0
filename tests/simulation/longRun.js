// npm run simulate -- [days for each phone] [first seed] [seeds]
import { simulate } from './simulate';

const [days = 500, firstSeed = 1, seeds = 2] = process.argv.slice(2).map(Number);

/** Adds each count in `part`, however deep, to the same place in `sum`. */
function addTo(sum, part) {
  for (const [name, value] of Object.entries(part)) {
    if (typeof value === 'object') addTo((sum[name] ??= {}), value);
    else sum[name] = (sum[name] ?? 0) + value;
  }
}

async function main() {
  const sums = { ios: {}, android: {} };
  for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
    for (const os of Object.keys(sums)) {
      const { faults, totals, events, peakPending, peakCandles } = await simulate({
        os,
        seed,
        days,
      });
      const found = Object.entries(faults).filter(([, list]) => list.length > 0);
      const faultCount = Object.values(faults).flat().length;
      console.log(
        `${os}, seed ${seed}, ${days} days: ${faultCount} faults; at most ${peakCandles} candle requests and ${peakPending} in all`,
      );
      for (const [kind, list] of found) console.log(`  ${kind}: ${list.length}`, list.slice(0, 3));
      if (faultCount > 0 || peakCandles > 60 || peakPending > 64) process.exitCode = 1;
      addTo(sums[os], { faults: faultCount, ...totals, events });
    }
  }
  console.dir(sums, { depth: null });
}

void main();
