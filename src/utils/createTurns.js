/** Gives a wrapper. The operations that it wraps run one at a time, in the order asked. */
export const createTurns = () => {
  let last = Promise.resolve();
  return operation =>
    (...args) => {
      const result = last.then(() => operation(...args));
      last = result.catch(() => {});
      return result;
    };
};
