import iconv from 'iconv-lite';
import { z } from 'zod';
import { Refusal } from '../../refusal.js';

const MOST_MEGABYTES = 100;

// A part that is absent or malformed reads as absent, and only its own element is reported.
const maybe = schema => schema.optional().catch(undefined);
const listOf = schema => z.array(maybe(schema)).catch([]);

const id = z.union([z.string(), z.number()]);
const tags = z.record(z.string(), z.unknown()).catch({});
const point = z.object({ lat: z.number(), lon: z.number() });
const place = z.object({
  type: maybe(z.string()),
  lat: maybe(z.number()),
  lon: maybe(z.number()),
  geometry: listOf(point),
});
const overpassElement = place.extend({
  id: maybe(id),
  tags,
  center: maybe(point),
  bounds: maybe(z.record(z.string(), z.number())),
  nodes: listOf(id),
  members: listOf(place.extend({ ref: maybe(id) })),
});
const shape = z.object({ coordinates: z.array(z.unknown()).catch([]) });
const feature = z.object({
  id: maybe(id),
  properties: tags,
  geometry: maybe(shape.extend({ geometries: listOf(shape) })),
});

/** The middle of the box around an outline, as Overpass's `out center` gives it. */
const middleOf = points => {
  const middle = axis => {
    const values = points.map(each => each[axis]).sort((a, b) => a - b);
    return Number(((values[0] + values.at(-1)) / 2).toFixed(7));
  };
  return points.length > 0 ? { lat: middle('lat'), lng: middle('lon') } : null;
};

const isPoint = each =>
  typeof each?.lat === 'number' && typeof each.lon === 'number';

const ownPoints = element => {
  const { center, geometry, bounds = {} } = element;
  return [
    element,
    center,
    ...geometry,
    { lat: bounds.minlat, lon: bounds.minlon },
    { lat: bounds.maxlat, lon: bounds.maxlon },
  ].filter(isPoint);
};

const osmId = (...candidates) =>
  candidates.find(
    text =>
      typeof text === 'string' && /^(node|way|relation)\/\d{1,20}$/.test(text),
  );

const fromOverpass = given => {
  const elements = listOf(overpassElement).parse(given).filter(Boolean);
  const byId = new Map(elements.map(each => [`${each.type}/${each.id}`, each]));
  const wayPoints = (element = { geometry: [] }) => [
    ...ownPoints(element),
    ...(element.nodes ?? [])
      .map(ref => byId.get(`node/${ref}`))
      .filter(isPoint),
  ];
  return elements.map(element => ({
    id: osmId(`${element.type}/${element.id}`),
    tags: element.tags,
    position: middleOf(
      [
        element,
        ...element.members
          .filter(Boolean)
          .flatMap(member => [
            member,
            byId.get(`${member.type}/${member.ref}`),
          ]),
      ].flatMap(wayPoints),
    ),
  }));
};

// A MultiPolygon's positions lie three lists deep.
const geoJsonPoints = (coordinates, depth = 3) =>
  Array.isArray(coordinates?.[0]) && depth > 0
    ? coordinates.flatMap(inner => geoJsonPoints(inner, depth - 1))
    : [{ lon: coordinates?.[0], lat: coordinates?.[1] }].filter(isPoint);

const fromGeoJson = given =>
  listOf(feature)
    .parse(given)
    .filter(Boolean)
    .map(({ id: featureId, properties, geometry }) => ({
      id: osmId(properties['@id'], featureId, properties.id),
      tags: { ...properties, ...tags.parse(properties.tags) },
      position: middleOf(
        [geometry, ...(geometry?.geometries ?? [])].flatMap(each =>
          geoJsonPoints(each?.coordinates),
        ),
      ),
    }));

const readJson = async file => {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of await file.open()) {
    if (bytes === 0 && !/^\s*[{[]/.test(chunk.toString('utf8', 0, 1024))) {
      return null;
    }
    chunks.push(chunk);
    bytes += chunk.length;
    if (bytes > MOST_MEGABYTES * 2 ** 20) {
      throw new Error(`it is larger than ${MOST_MEGABYTES} MB`);
    }
  }
  return bytes > 0
    ? JSON.parse(iconv.decode(Buffer.concat(chunks), 'utf8'))
    : null;
};

/** The `{id, tags, position}` elements of Overpass JSON or GeoJSON. Null for a file that is not JSON. */
export const readOsmElements = async file => {
  const json = await readJson(file).catch(error => {
    throw new Refusal(
      'unreadable_file',
      `The file can't be read: ${error.message}`,
    );
  });
  if (!json) {
    return null;
  }
  // Overpass answers 200 with whatever it had found when its time ran out.
  if (typeof json.remark === 'string' && /error/i.test(json.remark)) {
    throw new Refusal(
      'unreadable_file',
      `The export is incomplete: ${json.remark}`,
    );
  }
  if (Array.isArray(json.elements)) {
    return fromOverpass(json.elements);
  }
  if (Array.isArray(json.features) || json.type === 'Feature') {
    return fromGeoJson(json.features ?? [json]);
  }
  throw new Refusal(
    'unreadable_file',
    'This JSON is neither an Overpass export nor GeoJSON.',
  );
};
