/**
 * Wraps an async task so that runs never overlap. Calls made during a run share one further run,
 * so each caller's promise settles after a run that began after its call.
 */
export const oneAtATime = (task) => {
  let running = Promise.resolve();
  let waiting;
  return () => {
    waiting ??= running.then(() => {
      waiting = undefined;
      return task();
    });
    running = waiting.catch(() => {});
    return waiting;
  };
};
