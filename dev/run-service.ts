export type Cleanup = () => Promise<unknown>;
export type AddCleanup = (cleanup: Cleanup) => void;

/**
 * Runs `start` as the whole process. On a signal or a failed start, the cleanups that it added
 * run in reverse order. An error is printed without its stack trace.
 */
export async function runService(
  start: (addCleanup: AddCleanup) => Promise<void>,
) {
  const cleanups: Cleanup[] = [];
  const signalReceived = new Promise(resolve =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
      process.on(signal, resolve),
    ),
  );

  function reportError(error: Error) {
    process.stderr.write(`error: ${error.message}\n`);
    process.exitCode = 1;
  }

  await start(cleanup => cleanups.unshift(cleanup)).then(
    () => signalReceived,
    reportError,
  );
  for (const cleanup of cleanups) {
    await cleanup().catch(reportError);
  }
  process.exit();
}
