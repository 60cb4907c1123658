import { addTo, distinct, groupBy } from '../../collections.js';
import { stableId } from '../../stableId.js';
import { indexByPosition } from '../nearby.js';
import { compareAddresses, indexByDoor } from './addresses.js';
import { nameKey } from './brands.js';
import {
  areApart,
  areOtherShops,
  doubtOfSameShop,
  NEXT_DOOR_METRES,
} from './sameShop.js';

const MOST_NEIGHBOURS = 20;

const indexNeighbours = entries => {
  const near = indexByPosition(
    entries.filter(({ facts }) => facts.position),
    ({ facts }) => facts.position,
  );
  const atDoor = indexByDoor(entries, ({ facts }) => facts);
  return facts =>
    distinct([
      ...(facts.position
        ? near(facts.position, NEXT_DOOR_METRES, MOST_NEIGHBOURS)
        : []),
      ...atDoor(facts),
    ]);
};

const isOutline = ({ key }) => /^(way|relation)\//.test(key);

/** A source lists each shop once, but for a point inside its own building, or a row typed twice. */
const isRepeat = (a, b) =>
  isOutline(a) !== isOutline(b) ||
  (nameKey(a.facts.name ?? '') === nameKey(b.facts.name ?? '') &&
    a.facts.eik === b.facts.eik &&
    compareAddresses(a.facts.address, b.facts.address) === 'same' &&
    !areApart(a.facts, b.facts));

/** An unnamed point may fit two neighbours, and must not make them one. */
const contradicts = (entry, member, eiks) =>
  (member.source === entry.source && !isRepeat(entry, member)) ||
  (eiks && member.facts.eik && !eiks.includes(member.facts.eik)) ||
  areOtherShops(entry.facts, member.facts);

const unjoinedId = ({ source, key, facts, formerId }, members) =>
  formerId &&
  !members.get(formerId)?.some(member => areOtherShops(facts, member.facts))
    ? formerId
    : stableId('pharmacy', source, key, formerId);

/**
 * Gives each of a list's `fresh` entries a `pharmacyId`: that of the same shop among the
 * `known` entries, listed or not, or else its `formerId` or a new one. The surest pairs join first.
 */
export const assignPharmacies = (fresh, known, eiks) => {
  if (fresh.length === 0) {
    return [];
  }
  const neighboursOf = indexNeighbours([...known, ...fresh]);
  const pairs = fresh
    .flatMap(entry =>
      neighboursOf(entry.facts)
        .filter(other => other !== entry)
        .map(other => ({
          entry,
          other,
          doubt: doubtOfSameShop(entry.facts, other.facts),
        })),
    )
    .filter(({ doubt }) => doubt !== null)
    .sort((a, b) => b.other.isListed - a.other.isListed || a.doubt - b.doubt);

  const ids = new Map(known.map(entry => [entry, entry.pharmacyId]));
  const members = groupBy(
    known.filter(({ isListed }) => isListed),
    ({ pharmacyId }) => pharmacyId,
  );
  const assign = (entry, id) => {
    ids.set(entry, id);
    addTo(members, id, entry);
  };
  const join = ({ entry, other }) => {
    const id = ids.get(other);
    if (
      id &&
      !ids.has(entry) &&
      !members.get(id)?.some(member => contradicts(entry, member, eiks))
    ) {
      assign(entry, id);
    }
  };

  pairs.forEach(join);
  const pairsByOther = groupBy(pairs, ({ other }) => other);
  for (const entry of fresh) {
    if (!ids.has(entry)) {
      assign(entry, unjoinedId(entry, members));
      pairsByOther.get(entry)?.forEach(join);
    }
  }
  return fresh.map(entry => ({ ...entry, pharmacyId: ids.get(entry) }));
};
