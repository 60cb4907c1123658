export const screens = {
  Map: () => require('./MapScreen').default,
};
