export const screens = {
  Map: () => require('./MapScreen').default,
  PharmacyFinder: () => require('./PharmacyFinderScreen').default,
  PharmacyDetail: () => require('./PharmacyDetailScreen').default,
};
