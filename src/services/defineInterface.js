/** Gives a function that returns an implementation after checking that it has every member. */
export const defineInterface = (name, members) => implementation => {
  const missing = members.filter(
    member => implementation[member] === undefined,
  );
  if (missing.length > 0) {
    throw new Error(`${name} lacks ${missing.join(', ')}`);
  }
  return implementation;
};
