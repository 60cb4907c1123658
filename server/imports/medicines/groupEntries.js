import { wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';
import { addTo, distinct, groupBy } from '../../collections.js';
import { formKey, pieceUnitOf } from '../../medicines/forms.js';
import { strengthKey } from '../../medicines/quantities.js';

const nameKey = name => wordsOf(name).join('');

/** Equal for rows of one product, whatever their register, container or importer. */
export const signatureOf = entry =>
  [nameKey(entry.name), formKey(entry.form), strengthKey(entry.strength)].join(
    '|',
  );

const longSounds = text =>
  wordsOf(text)
    .filter(word => word.length > 3)
    .map(word => soundOf(word).slice(0, 6));
const shareAWord = (a, b) =>
  longSounds(a).some(sound => longSounds(b).includes(sound));

/**
 * The BDA row that an NCPR row prices. The registers spell strengths differently and rename
 * products at different times, but one homeopathic registration covers dozens of remedies.
 */
const findAuthorised = (entry, authorised, siblings) => {
  const strength = strengthKey(entry.strength);
  const hasOneStrength =
    distinct(siblings.map(sibling => strengthKey(sibling.strength))).length <=
    1;
  const hasFewNames =
    distinct(siblings.map(sibling => nameKey(sibling.name))).length <= 3;
  const related = authorised.filter(
    other =>
      nameKey(other.name) === nameKey(entry.name) ||
      (hasFewNames &&
        pieceUnitOf(other.form) === pieceUnitOf(entry.form) &&
        shareAWord(
          `${other.name} ${other.substance}`,
          `${entry.name} ${entry.substance}`,
        )),
  );
  const isOneProduct = distinct(related.map(signatureOf)).length === 1;
  const sameFigures = other =>
    String(strengthKey(other.strength).split('/').sort()) ===
    String(strength.split('/').sort());
  return (
    related.find(other => signatureOf(other) === signatureOf(entry)) ??
    related.find(sameFigures) ??
    (isOneProduct && (hasOneStrength || !strength) ? related[0] : undefined)
  );
};

/** Sorts the registers' rows into products: `{authorised, priced}`, the BDA and NCPR rows of each. */
export const groupEntries = (authorised, priced) => {
  const authorisedByRegistration = groupBy(
    authorised,
    entry => entry.registration,
  );
  const pricedByRegistration = groupBy(priced, entry => entry.registration);
  const authorisedBySignature = groupBy(authorised, signatureOf);
  const pricedBySignature = new Map();
  for (const entry of priced) {
    // A row that describes an authorised product exactly is that product, even under a mistyped registration number.
    const twin = authorisedBySignature.has(signatureOf(entry))
      ? entry
      : findAuthorised(
          entry,
          authorisedByRegistration.get(entry.registration) ?? [],
          pricedByRegistration.get(entry.registration),
        );
    addTo(pricedBySignature, signatureOf(twin ?? entry), entry);
  }
  return distinct([
    ...authorisedBySignature.keys(),
    ...pricedBySignature.keys(),
  ])
    .sort()
    .map(signature => ({
      signature,
      authorised: authorisedBySignature.get(signature) ?? [],
      priced: pricedBySignature.get(signature) ?? [],
    }));
};
