export const screens = {
  Cabinet: () => require('./CabinetScreen').default,
};
