/** What `promise` resolves to, or null once `ms` have passed. */
export const withinMs = (ms, promise) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, ms, null);
    promise.then(resolve).finally(() => clearTimeout(timer));
  });
