import { isAndroid, phone } from './phone';

export const TASK_ID = 'react-native-background-fetch';

async function emitEvent(name: string, payload: unknown) {
  await Promise.all(
    phone.events.listeners(name).map(listener => listener(payload)),
  );
}

/** Resolves when the app's handler has settled. */
export function wakeApp({ isTerminated = false, timeout = false } = {}) {
  return emitEvent('wake', { isTerminated, timeout });
}

export default {
  NETWORK_TYPE_ANY: 1,
  async configure(options: any, onEvent: any, onTimeout: any) {
    if (!isAndroid() && !phone.isBackgroundRefreshEnabled) {
      throw new Error('1');
    }
    phone.events.on('wake', async ({ isTerminated, timeout }) => {
      if (!isTerminated) {
        await (timeout ? onTimeout : onEvent)(TASK_ID);
      } else if (
        isAndroid() &&
        options.enableHeadless &&
        options.stopOnTerminate === false
      ) {
        await emitEvent('headlessTask', { taskId: TASK_ID, timeout });
      }
    });
  },
  registerHeadlessTask(task: any) {
    phone.events.on('headlessTask', task);
  },
  finish(taskId: string) {
    phone.finishedTaskIds.push(taskId);
  },
};
