import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'check-for-notifications';
/** The least that either system allows. An iPhone often waits much longer. */
const EVERY_MINUTES = 15;

/** Lets the system wake the closed app now and then. */
export const backgroundCheck = {
  /** To be called as the app's code loads, because no screen is drawn when the system wakes it. */
  define(check: () => Promise<void>) {
    TaskManager.defineTask(TASK, async () => {
      await check();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  /** False where the system allows none. */
  async start() {
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
    return TaskManager.isTaskRegisteredAsync(TASK);
  },

  stop: () => BackgroundTask.unregisterTaskAsync(TASK),
};
