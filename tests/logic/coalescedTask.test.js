import { createCoalescedTask } from '../../src/services/coalescedTask';
import { advanceTime } from '../support/clock';

const RUN_MS = 100;

/** Returns a mock task that resolves to its run number after `RUN_MS`. */
function createTimedTask() {
  const task = jest.fn(() => {
    const runNumber = task.mock.calls.length;
    return new Promise((resolve) => setTimeout(resolve, RUN_MS, runNumber));
  });
  return task;
}

test('calls during a run share one further run', async () => {
  const requestRun = createCoalescedTask(createTimedTask());
  const firstCall = requestRun();
  await advanceTime(1);

  const calls = Promise.all([firstCall, requestRun(), requestRun()]);
  await advanceTime(3 * RUN_MS);

  expect(await calls).toEqual([1, 2, 2]);
});

test('a run does not start until the previous run ends', async () => {
  const task = createTimedTask();
  const requestRun = createCoalescedTask(task);
  requestRun();
  await advanceTime(1);

  requestRun();
  await advanceTime(RUN_MS - 2);

  expect(task).toHaveBeenCalledTimes(1);
});

test('a failed run rejects its callers and does not block the next run', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Run failed.')).mockResolvedValue('done');
  const requestRun = createCoalescedTask(task);

  await expect(requestRun()).rejects.toThrow('Run failed.');

  expect(await requestRun()).toBe('done');
});
