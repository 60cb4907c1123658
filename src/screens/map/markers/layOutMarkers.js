import { boundsOf, createProjection, isWithin } from './viewport';

const MOST_MARKERS = 150;
const MOST_TOWNS = 24;
// The user's dot and the featured pin take the other two.
const MOST_GROUPS = MOST_MARKERS - MOST_TOWNS - 2;
const MARGIN = 100;
const STREET_ZOOM = 14;
const VILLAGE_ZOOM = 10;
const DISC = { width: 38, height: 38 };
const LETTER_WIDTH = 7;
// A name far from its town misleads, so only the view's chief town may step well aside.
const CHIEF_TOWN_SHIFTS = [0, 32, -32, 44, -44];
const TOWN_SHIFTS = [0, 30];
export const NAME_WIDTH = 112;

const overlap = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width &&
  Math.abs(a.y - b.y) * 2 < a.height + b.height;

const pinOf = pharmacy => ({ lat: pharmacy.lat, lng: pharmacy.lng, pharmacy });

/** The place, pushed out from under the featured pin. */
const clearOf = (featured, place, zoom) => {
  const { pointOf, positionOf } = createProjection({ ...featured, zoom });
  const { x, y } = pointOf(place);
  const angle = Math.atan2(y, x);
  const reach = Math.max(DISC.width, Math.hypot(x, y));
  return positionOf({ x: Math.cos(angle) * reach, y: Math.sin(angle) * reach });
};

/** Gives the featured pharmacy a pin of its own, even if a cluster holds it. */
const liftOut = (featured, groups, clusters, zoom) =>
  groups.flatMap(group => {
    const others =
      group.count &&
      clusters
        .membersOf(group.clusterId)
        .filter(({ id }) => id !== featured.id);
    if (!others || others.length === group.count) {
      return group;
    }
    const mean = axis =>
      others.reduce((sum, other) => sum + other[axis], 0) / others.length;
    return [
      pinOf(featured),
      others.length === 1
        ? pinOf(others[0])
        : {
            ...group,
            count: others.length,
            ...clearOf(featured, { lat: mean('lat'), lng: mean('lng') }, zoom),
          },
    ];
  });

/** What a view shows: each `pin`, `cluster`, `town` label and the `user`. A name is left out where it would cover something. */
export const layOutMarkers = ({
  clusters,
  towns,
  featured,
  position,
  camera,
  size,
}) => {
  const { pointOf, positionOf } = createProjection(camera);
  const isClose = camera.zoom >= STREET_ZOOM;
  const found = clusters.within(
    boundsOf(camera, size, MARGIN),
    camera.zoom,
    MOST_GROUPS,
  );
  const groups =
    featured && isClose
      ? liftOut(featured, found, clusters, camera.zoom)
      : found;
  const user =
    position && camera.zoom >= VILLAGE_ZOOM
      ? [{ kind: 'user', ...position }]
      : [];

  const taken = [...groups, ...user].map(place => ({
    ...pointOf(place),
    ...DISC,
  }));
  const placeLabel = (place, width, shifts) => {
    const { x, y } = pointOf(place);
    const box = shifts
      .map(shift => ({ x, y: y + shift, width, height: 18 }))
      .find(candidate => !taken.some(other => overlap(candidate, other)));
    if (box) {
      taken.push(box);
    }
    return box;
  };

  const discs = groups.map(group =>
    group.pharmacy
      ? {
          ...group,
          kind: 'pin',
          isFeatured: group.pharmacy.id === featured?.id,
          name: placeLabel(
            group,
            Math.min(NAME_WIDTH, group.pharmacy.name.length * LETTER_WIDTH),
            isClose ? [29] : [],
          )
            ? group.pharmacy.name
            : null,
        }
      : { ...group, kind: 'cluster' },
  );

  const bounds = boundsOf(camera, size);
  const labels = [];
  for (const town of isClose ? [] : towns) {
    const box =
      labels.length < MOST_TOWNS &&
      (town.isTown || camera.zoom >= VILLAGE_ZOOM) &&
      isWithin(bounds, town) &&
      placeLabel(
        town,
        (town.name.length + 2) * LETTER_WIDTH,
        labels.length === 0 ? CHIEF_TOWN_SHIFTS : TOWN_SHIFTS,
      );
    if (box) {
      labels.push({ kind: 'town', name: town.name, ...positionOf(box) });
    }
  }
  return [...labels, ...user, ...discs];
};

/** Settlements in the order that they get labels. Pharmacies stand in for population, which we lack. */
export const rankTowns = (settlements, pharmacies) => {
  const counts = new Map();
  for (const { ekatte } of pharmacies) {
    counts.set(ekatte, (counts.get(ekatte) ?? 0) + 1);
  }
  return settlements
    .map(town => ({
      town,
      weight: (counts.get(town.ekatte) ?? 0) + town.isTown,
    }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ town }) => town);
};
