/** What the item form would hand to `saveItem`. */
export const itemFields = (id, fields) => ({
  id,
  productId: null,
  substanceKey: null,
  label: `Лекарство ${id}`,
  quantity: 20,
  unit: 'tablet',
  expiry: '2027-03',
  note: '',
  remind: true,
  leadDays: 7,
  opened: null,
  memberId: null,
  ...fields,
});
