import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { backgroundTask } from '../../src/services/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineWithOutcome(isSuccessful: boolean) {
  backgroundTask.define(async () => isSuccessful);
  const [name, execute] = jest.mocked(defineTask).mock.lastCall ?? [];
  return { name, execute };
}

describe('backgroundTask', () => {
  it.each([
    [true, BackgroundTaskResult.Success],
    [false, BackgroundTaskResult.Failed],
  ])('reports the outcome %s to the system as %s', async (isSuccessful, expected) => {
    const { execute } = defineWithOutcome(isSuccessful);

    expect(await execute?.({} as TaskManagerTaskBody)).toBe(expected);
  });

  it('registers the defined task for every 720 minutes', async () => {
    const { name } = defineWithOutcome(true);

    await backgroundTask.setEnabled(true);

    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 720 });
  });

  it('unregisters the defined task when it is disabled', async () => {
    const { name } = defineWithOutcome(true);

    await backgroundTask.setEnabled(false);

    expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
  });
});
