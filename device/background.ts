import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK = 'send-waiting-changes';
/** The least that Android allows. iOS picks its own time, often overnight. */
const EVERY_MINUTES = 15;

let running = 0;

/**
 * Resolves once the app may open its sync client. A phone runs its task in the app's own JavaScript,
 * starting that with no screens if need be, so the task just calls `sendWaiting`.
 */
export async function takeOverSending(sendWaiting: () => Promise<boolean>): Promise<void> {
  defineTask(TASK, async () => {
    running++;
    const isSent = await sendWaiting().finally(() => running--);
    return isSent ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}

/** Asks the system to send the waiting changes while the app is closed. */
export function sendInBackground(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}

/**
 * Withdrawn while it runs, the task never reports its end on iOS, and cancels its own worker on
 * Android. A start in the background is such a run, even before the task has been called.
 */
export const canStopSending = (): boolean => running === 0 && AppState.currentState === 'active';

export function stopSendingInBackground(): Promise<void> {
  return unregisterTaskAsync(TASK);
}
