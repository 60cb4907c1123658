export const screens = {
  Lab: () => require('./LabScreen').default,
};
