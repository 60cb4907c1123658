/** AsyncStorage in memory. Set `capacity` (characters), `failsReads` or `failsWrites` to make it misbehave. */
export const createMemoryStore = () => {
  const values = new Map();
  const refuseIf = isRefused => {
    if (isRefused) {
      throw new Error('The storage failed');
    }
  };
  const reading = read => async argument => {
    refuseIf(store.failsReads);
    return read(argument);
  };
  const writing = write => async argument => {
    refuseIf(store.failsWrites);
    write(argument);
  };

  const store = {
    values,
    capacity: Infinity,
    failsReads: false,
    failsWrites: false,
    getItem: reading(key => values.get(key) ?? null),
    getMany: reading(keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    ),
    getAllKeys: reading(() => [...values.keys()]),
    setMany: writing(entries => {
      const after = new Map([...values, ...Object.entries(entries)]);
      refuseIf(
        [...after.values()].reduce((sum, text) => sum + text.length, 0) >
          store.capacity,
      );
      Object.entries(entries).forEach(entry => values.set(...entry));
    }),
    removeMany: writing(keys => keys.forEach(key => values.delete(key))),
    clear: writing(() => values.clear()),
  };
  return store;
};
