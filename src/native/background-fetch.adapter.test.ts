import { TASK_ID, wakeApp } from '../../test/native/fakes/background-fetch';
import { phone, setPlatform } from '../../test/native/fakes/phone';
import { scheduleBackgroundTask } from './background-fetch.adapter';

describe.each([
  ['a suspended app', 'ios', false],
  ['a terminated Android app', 'android', true],
] as const)('waking %s', (_description, platform, isTerminated) => {
  beforeEach(() => setPlatform(platform));

  it('reports completion only after the task has settled', async () => {
    let finishedDuringTask;
    await scheduleBackgroundTask(async () => {
      await Promise.resolve();
      finishedDuringTask = [...phone.finishedTaskIds];
    });
    await wakeApp({ isTerminated });
    expect(finishedDuringTask).toEqual([]);
    expect(phone.finishedTaskIds).toEqual([TASK_ID]);
  });

  it('reports completion when the task rejects', async () => {
    await scheduleBackgroundTask(() => Promise.reject(new Error('disk full')));
    await expect(wakeApp({ isTerminated })).rejects.toThrow('disk full');
    expect(phone.finishedTaskIds).toEqual([TASK_ID]);
  });

  it('answers a timeout without running the task again', async () => {
    const task = jest.fn();
    await scheduleBackgroundTask(task);
    await wakeApp({ isTerminated, timeout: true });
    expect(task).not.toHaveBeenCalled();
    expect(phone.finishedTaskIds).toEqual([TASK_ID]);
  });
});

it('resolves when Background App Refresh is off', async () => {
  phone.isBackgroundRefreshEnabled = false;
  await expect(scheduleBackgroundTask(jest.fn())).resolves.toBeUndefined();
});
