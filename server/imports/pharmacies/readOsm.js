import { isCompanyName } from '../../pharmacies/identity/brands.js';
import { Refusal } from '../../refusal.js';
import { readOsmElements } from './osmElements.js';

const tagReader =
  tags =>
  (...names) =>
    String(
      names
        .map(name => tags[name])
        .find(value => value && typeof value !== 'object') ?? '',
    ).trim();

const isWorkingPharmacy = tag =>
  [tag('amenity'), tag('healthcare')].some(kind =>
    /\bpharmacy\b/i.test(kind),
  ) &&
  tag('disused:amenity', 'abandoned:amenity', 'was:amenity') !== 'pharmacy' &&
  tag('disused', 'abandoned') !== 'yes' &&
  !/ветеринар|veterinar/i.test(tag('name'));

const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

const addressOf = tag => {
  const quarter = tag('addr:place', 'addr:suburb', 'addr:neighbourhood');
  const place = tag('addr:street') || quarter;
  const number = tag('addr:housenumber');
  return place && number
    ? joinPresent(
        // Blocks are numbered within their quarter, whatever street they face.
        [
          /^бл/i.test(number) && place !== quarter && quarter,
          `${place} ${number}`,
        ],
        ', ',
      )
    : tag('addr:full') || place;
};

const fieldsOf = (tag, position) => ({
  name: tag('name:bg', 'name', 'brand', 'name:en'),
  chain:
    tag('brand:bg', 'brand') ||
    (isCompanyName(tag('operator')) ? '' : tag('operator')),
  address: addressOf(tag),
  city: tag('addr:city', 'addr:village'),
  lat: String(position?.lat ?? ''),
  lng: String(position?.lng ?? ''),
  phone: joinPresent(
    ['phone', 'contact:phone', 'mobile', 'contact:mobile'].map(name =>
      tag(name),
    ),
    '; ',
  ),
  hours: tag('opening_hours'),
});

/** The pharmacies of an OpenStreetMap export, as a list's rows. Null for a file that is not JSON. */
export const readOsm = async file => {
  const rows = (await readOsmElements(file))?.flatMap(
    ({ id, tags, position }, at) => {
      const tag = tagReader(tags);
      return isWorkingPharmacy(tag)
        ? {
            line: at + 1,
            osmId: id,
            fields: fieldsOf(tag, position),
            fault: position
              ? null
              : 'there is no position: export with "out center"',
          }
        : [];
    },
  );
  if (rows?.length === 0) {
    throw new Refusal('no_rows', 'Nothing in it is tagged amenity=pharmacy.');
  }
  return rows ?? null;
};
