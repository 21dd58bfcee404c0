// Runs the core's tests with the process in other zones: no rule may depend on the local one.
import { execFileSync } from 'node:child_process';

for (const TZ of ['America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati']) {
  console.log(`TZ=${TZ}`);
  const jest = ['node_modules/jest/bin/jest.js', 'tests/core'];
  execFileSync(process.execPath, jest, { env: { ...process.env, TZ }, stdio: 'inherit' });
}
