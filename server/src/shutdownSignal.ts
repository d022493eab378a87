/** Resolves on the first SIGTERM or SIGINT. Repeats are ignored, since npm forwards a second one. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
