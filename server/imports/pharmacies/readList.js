import { splitCoordinates } from '../places.js';
import { readTable } from '../tables/readTable.js';

const optional = heading => ({ heading, optional: true });

const COLUMNS = {
  name: {
    label: 'name',
    heading:
      /^((pharmacy |shop )?name|pharmacy|(име|наименование)( на (аптека|аптеката|обект|обекта))?|аптека|(търговски )?обект)$/,
  },
  address: {
    label: 'address',
    heading: /^(address|адрес( на (аптека|аптеката|обект|обекта))?)$/,
  },
  city: optional(/^(city|town|settlement|населено място|град( ?\/ ?село)?)$/),
  ekatte: optional(/^(код (по )?)?(ekatte|екатте)$/),
  municipality: optional(/^(municipality|община)$/),
  province: optional(/^(province|област)$/),
  lat: optional(/^(lat|latitude|(географска )?ширина)$/),
  lng: optional(/^(lng|lon|long|longitude|(географска )?дължина)$/),
  coordinates: optional(/^(coordinates|gps|(gps )?координати)$/),
  chain: optional(/^(chain|brand|верига|марка)$/),
  eik: optional(/^(eik|uic|булстат|еик( ?\/ ?булстат)?)$/),
  phone: optional(/^((tele)?phone|tel\.?|телефони?( за .+)?|тел\.?)$/),
  hours: optional(/^((opening |working )?hours|работно време)$/),
  nhifContract: optional(/^(nhif( ?contract)?|((договор|работи) с )?нзок)$/),
  greenRx: optional(/^(green ?(rx|prescriptions?)|зелен[аи] рецепт[аи])$/),
};

/** The rows of a CSV or XLSX list of pharmacies. */
export const readList = async file => {
  const rows = [];
  for await (const row of readTable(file, COLUMNS)) {
    const { fields } = row;
    if (fields.coordinates && !fields.lat) {
      [fields.lat, fields.lng] = splitCoordinates(fields.coordinates);
    }
    // Price files give the code under this same heading. Four digits would be a postcode.
    if (!fields.ekatte && /^\d{5}(-\d+)?$/.test(fields.city)) {
      [fields.ekatte, fields.city] = [fields.city, ''];
    }
    rows.push(row);
  }
  return rows;
};
