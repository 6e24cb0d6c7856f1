import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundScheduler } from '@/platform/phone/createBackgroundScheduler';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

/** Does not await the registration: the task must be defined while the entry module loads. */
function registerTask(task: () => Promise<void>) {
  void createBackgroundScheduler().registerPeriodicTask(task);
  const [[taskName, executeTask]] = jest.mocked(defineTask).mock.calls;
  return { taskName, executeTask };
}

beforeEach(() => jest.resetAllMocks());

it('registers the task that it has defined, at most hourly', () => {
  const { taskName } = registerTask(jest.fn());
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

it.each([
  ['success', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['failure', () => Promise.reject(new Error('job failed')), BackgroundTaskResult.Failed],
])('reports the task’s %s to the operating system', async (_description, task, expectedResult) => {
  expect(await registerTask(task).executeTask({} as never)).toBe(expectedResult);
});
