/** `run()` does `work` after the run under way, and calls made meanwhile share that one. `idle()` waits for both. */
export const oneAtATime = work => {
  let latest = Promise.resolve();
  let waiting = null;
  return {
    run: () => {
      if (!waiting) {
        waiting = latest.then(() => {
          waiting = null;
          return work();
        });
        latest = waiting.catch(() => {});
      }
      return waiting;
    },
    idle: () => latest,
  };
};
