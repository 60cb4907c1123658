/** Opens the medicine's prices, or a search for one that was typed in. */
export const findReplacement = (navigation, { productId, label }) =>
  productId
    ? navigation.push('MedicineDetail', { productId })
    : navigation.push('MedicineSearch', { query: label });
