// npm run simulate -- [days for each phone] [first seed] [seeds]
import { simulate } from './simulate';

const [days = 500, firstSeed = 1, seeds = 2] = process.argv.slice(2).map(Number);

async function main() {
  for (let seed = firstSeed; seed < firstSeed + seeds; seed++) {
    for (const os of ['ios', 'android']) {
      const { faults, totals, peakPending, peakCandles } = await simulate({ os, seed, days });
      console.log(
        `${os}, seed ${seed}, ${days} days`,
        JSON.stringify({ ...totals, peakCandles, peakPending }),
      );
      for (const [kind, found] of Object.entries(faults)) {
        console.log(
          `  ${kind}: ${found.length}`,
          ...found.slice(0, 3).map((one) => `\n    ${one}`),
        );
      }
      if (Object.values(faults).flat().length > 0 || peakCandles > 60 || peakPending > 64)
        process.exitCode = 1;
    }
  }
}

void main();
