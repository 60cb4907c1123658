export const screens = {
  MedicineSearch: () => require('./MedicineSearchScreen').default,
  MedicineDetail: () => require('./MedicineDetailScreen').default,
};
