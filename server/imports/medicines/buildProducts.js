import { commonest, distinct, groupBy } from '../../collections.js';
import { bulgarianFormOf } from '../../medicines/bulgarianForms.js';
import { createNameSpeller } from '../../medicines/bulgarianNames.js';
import { createSubstanceTranslator } from '../../medicines/bulgarianSubstances.js';
import { formKey } from '../../medicines/forms.js';
import { ingredientsOf, isVagueSubstance } from '../../medicines/substances.js';
import { buildPacks } from './buildPacks.js';
import { corrected, createAtcInference } from './completeFacts.js';
import { groupEntries } from './groupEntries.js';
import { tidyForm, tidyName, tidyStrength } from './tidyText.js';

/** NCPR lists a combination's ingredients where BDA has only its ATC group, and has fewer slips. */
const chooseSubstance = entries => {
  const substances = distinct(entries.map(entry => entry.substance)).filter(
    substance => /\p{L}/u.test(substance),
  );
  const definite = substances.filter(substance => !isVagueSubstance(substance));
  return (
    definite.sort(
      (a, b) => ingredientsOf(b).length - ingredientsOf(a).length,
    )[0] ??
    substances[0] ??
    ''
  );
};

/** BDA names some flavours only in Bulgarian, and NCPR in Latin. */
const chooseName = (name, priced) =>
  priced.find(
    entry => entry.name.startsWith(name) && /flavou?r/i.test(entry.name),
  )?.name ?? name;

// EU numbers end with the pack's own: EU/1/08/472/001.
const registrationOf = entry =>
  entry.registration
    .replace(/\s/g, '')
    .replace(/^(EU\/\d+\/\d+\/\d+).*/i, '$1');

/** The products and packs that the registers' latest editions describe together. */
export const buildProducts = registers => {
  const entriesOf = isWanted =>
    registers
      .filter(({ kind }) => isWanted(kind))
      .flatMap(({ entries, edition }) =>
        entries.map(entry => ({ ...corrected(entry), edition })),
      );
  const allAuthorised = entriesOf(kind => kind === 'bda');
  const allPriced = entriesOf(
    kind => kind !== 'bda' && kind !== 'ncpr_reimbursement',
  );
  const paidByNationalNumber = groupBy(
    entriesOf(kind => kind === 'ncpr_reimbursement'),
    entry => entry.nationalNumber,
  );
  const bulgarianForms = new Map(
    [...groupBy(allAuthorised, entry => formKey(entry.form))].map(
      ([key, entries]) => [key, commonest(entries.map(entry => entry.formBg))],
    ),
  );
  const translateSubstance = createSubstanceTranslator(
    distinct(allAuthorised.map(entry => entry.nameBg)),
  );

  const spellName = createNameSpeller(allAuthorised);

  const products = groupEntries(allAuthorised, allPriced).map(group => {
    const { signature, authorised, priced } = group;
    const entries = [...priced, ...authorised];
    const pick = field =>
      commonest(authorised.map(entry => entry[field])) ??
      commonest(priced.map(entry => entry[field]));
    const name = tidyName(chooseName(pick('name'), priced));
    const nameBg = tidyName(pick('nameBg') ?? spellName(name));
    const form = pick('form') ?? '';
    const substance = chooseSubstance(entries);
    const packs = buildPacks(group, paidByNationalNumber);
    const reimbursed = priced.flatMap(
      entry => paidByNationalNumber.get(entry.nationalNumber) ?? [],
    );
    return {
      signature,
      registrations: distinct(entries.map(registrationOf)).sort(),
      packs,
      facts: {
        name,
        nameBg,
        names: distinct(
          [nameBg, ...entries.flatMap(entry => [entry.name, entry.nameBg])].map(
            text => text?.toLowerCase(),
          ),
        ).sort(),
        substance,
        substanceBg: translateSubstance(substance),
        substances: distinct(
          entries.map(entry => entry.substance.toLowerCase()),
        ).sort(),
        atcCode:
          commonest(reimbursed.map(entry => entry.atcCode)) ?? pick('atcCode'),
        form: tidyForm(form),
        formBg: bulgarianFormOf(
          form,
          pick('formBg') ?? bulgarianForms.get(formKey(form)),
        ),
        forms: distinct(entries.map(entry => formKey(entry.form))).sort(),
        strength: tidyStrength(pick('strength') ?? ''),
        strengths: distinct(
          entries.map(entry => tidyStrength(entry.strength)),
        ).sort(),
        holder: pick('holder'),
        companies: distinct(
          entries.flatMap(entry => [entry.holder, entry.makers]),
        ).sort(),
        rxRequired:
          packs.length > 0
            ? packs.every(pack => pack.facts.rxRequired)
            : entries.some(entry => entry.rxRequired),
      },
    };
  });
  const inferAtcCode = createAtcInference(products.map(({ facts }) => facts));
  for (const { facts } of products) {
    facts.atcCode ??= inferAtcCode(facts);
  }
  return products;
};
