import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

const NAME = 'catch-up';
// The least that Android allows. The system decides when it really runs.
const EVERY_MINUTES = 15;

/** Call it as the bundle loads: the system starts the app for this with no screen. */
export const define = work =>
  defineTask(NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );

export const start = () =>
  registerTaskAsync(NAME, {minimumInterval: EVERY_MINUTES});

export const stop = () => unregisterTaskAsync(NAME);
