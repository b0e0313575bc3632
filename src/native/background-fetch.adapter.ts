import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either OS accepts. */
const FETCH_INTERVAL_MINUTES = 15;

/** Lets the OS run `task` periodically while the app is in the background or, on Android, killed. */
export async function scheduleBackgroundTask(task: () => Promise<void>) {
  async function runTask(taskId: string) {
    try {
      await task();
    } finally {
      // The OS schedules an app less often when it leaves a task unfinished.
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    );
  } catch {
    // iOS rejects while Background App Refresh is off. The app then sends in the foreground only.
  }
}
