/** A Pharmacy record in the centre of Sofia, with nothing known about it but `facts`. */
export const pharmacyRecord = facts => ({
  id: 'linden',
  name: 'Аптека Липа',
  chain: null,
  lat: 42.6921,
  lng: 23.3201,
  approximate: false,
  address: 'бул. Витоша 48',
  city: 'София',
  ekatte: '68134',
  phone: null,
  hours: [],
  is24h: false,
  nhifContract: null,
  greenRx: null,
  updatedAt: '2027-01-01T08:00:00.000Z',
  ...facts,
});
