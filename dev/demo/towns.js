import { csvFile, readDemoTable } from './tables.js';

/** Real towns. `thousands` is a rough population, and `water` the side where the sea or the Danube is. */
export const DEMO_TOWNS = readDemoTable('towns.csv', ',').map(town => ({
  ...town,
  lat: Number(town.lat),
  lng: Number(town.lng),
  thousands: Number(town.thousands),
}));

export const settlementsFile = () =>
  csvFile(
    'settlements.csv',
    DEMO_TOWNS.map(({ ekatte, name, province, lat, lng }) => ({
      ekatte,
      name,
      province,
      municipality: name,
      village: 0,
      geo: `${lng},${lat}`,
    })),
  );
