export const screens = {
  More: () => require('./MoreScreen').default,
};
