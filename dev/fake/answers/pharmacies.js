const linden = {
  id: 'linden',
  name: 'Аптека Липа',
  chain: 'Аптеки Липа',
  lat: 42.6921,
  lng: 23.3201,
  approximate: false,
  address: 'бул. Витоша 48',
  city: 'София',
  ekatte: '68134',
  phone: '+35920100100',
  hours: [0, 1, 2, 3, 4, 5, 6].map(day => ({
    day,
    open: '08:00',
    close: '21:00',
  })),
  is24h: false,
  nhifContract: true,
  greenRx: true,
  updatedAt: '2027-01-01T08:00:00.000Z',
};

const mint = {
  ...linden,
  id: 'mint',
  name: 'Аптека Мента',
  chain: 'Аптеки Мента',
  lat: 42.6989,
  lng: 23.3312,
  address: 'ул. Дунав 7',
  phone: '+35920100200',
  hours: [],
  is24h: true,
  nhifContract: null,
  greenRx: false,
};

const settlements = [
  ['68134', 'София', true, 'Столична', 'София (столица)', 42.6977, 23.3219],
  ['56784', 'Пловдив', true, 'Пловдив', 'Пловдив', 42.1421, 24.7499],
  ['10135', 'Варна', true, 'Варна', 'Варна', 43.2074, 27.9147],
  ['04234', 'Бистрица', false, 'Столична', 'София (столица)', 42.585, 23.3594],
].map(([ekatte, name, isTown, municipality, province, lat, lng]) => ({
  ekatte,
  name,
  isTown,
  municipality,
  province,
  lat,
  lng,
}));

export default {
  'GET /pharmacies': [linden, mint],
  'GET /settlements': settlements,
};
