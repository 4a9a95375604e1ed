import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { reportCrash } from './crashReports';

/** The shortest that Android allows. Both systems choose the real time. */
const INTERVAL_MIN = 15;

/** Call it as the app loads: the system may launch the app for the task alone. */
export function repeatInBackground(name: string, work: () => Promise<void>): void {
  defineTask(name, () =>
    Promise.resolve()
      .then(work)
      .then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
  );
  registerTaskAsync(name, { minimumInterval: INTERVAL_MIN }).catch(reportCrash);
}
