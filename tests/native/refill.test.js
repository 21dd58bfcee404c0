import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { refillInBackground } from '../../src/services/refill';

jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('the task is defined at once, registered under the same name, and reports how it went', async () => {
  const refill = jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  refillInBackground(refill);
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([1, 2]);
});
