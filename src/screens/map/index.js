export const screens = {
  Map: () => require('./MapScreen').default,
  PharmacyDetail: () => require('./PharmacyDetailScreen').default,
};
