import { wordsOf } from '@neven/domain/text/fold';
import { hasDoor } from '../../pharmacies/identity/addresses.js';
import { Refusal } from '../../refusal.js';
import { stableId } from '../../stableId.js';
import { describeEmptiness, readRow, RowFault, warnRow } from '../report.js';
import { cleanText, readFacts } from './readFacts.js';

const withOwnCompany = (facts, eiks) => {
  const eik = facts.eik ?? (eiks.length === 1 ? eiks[0] : null);
  if (!eiks.includes(eik)) {
    throw new RowFault(
      eik
        ? `the company ${eik} is not one of this source's`
        : 'the company number (EIK) is missing',
    );
  }
  return { ...facts, eik };
};

// An address with no number, such as a quarter's name, may hold several shops of one chain.
const keyOf = ({ eik, name, ekatte, address, position }) =>
  stableId(
    eik,
    wordsOf(name ?? ''),
    ekatte,
    wordsOf(address ?? ''),
    ekatte && hasDoor(address) ? '' : JSON.stringify(position),
  );

/**
 * A file's rows as `{key, facts}` entries. `rejected` tells which pharmacies the other
 * rows were about, as far as that shows: a mistyped row doesn't mean a closed shop.
 */
export const readEntries = (rows, { gazetteer, isOsm, eiks }, report) => {
  const entries = new Map();
  const rejected = [];
  for (const { line, osmId, fields, fault } of rows) {
    // An export is often one long line, so its elements are also named.
    const about = cause =>
      isOsm
        ? `${cleanText(`${osmId ?? ''} ${fields.name.slice(0, 60)}`) || 'unnamed'}: ${cause}`
        : cause;
    const warnings = [];
    const facts = readRow(report, { line, fields }, () => {
      try {
        if (fault) {
          throw new RowFault(fault);
        }
        const read = readFacts(fields, {
          gazetteer,
          isOsm,
          warn: cause => warnings.push(cause),
        });
        return eiks ? withOwnCompany(read, eiks) : read;
      } catch (error) {
        throw error instanceof RowFault
          ? new RowFault(about(error.message))
          : error;
      }
    });
    if (!facts) {
      rejected.push({ key: osmId, address: cleanText(fields.address) });
      continue;
    }
    const key = osmId ?? keyOf(facts);
    if (entries.has(key)) {
      warnings.push('the pharmacy is listed twice, and its last row counts');
    }
    entries.set(key, { key, facts });
    warnings.forEach(cause => warnRow(report, line, about(cause)));
  }
  if (entries.size === 0) {
    throw new Refusal('no_rows', describeEmptiness(report));
  }
  return { entries: [...entries.values()], rejected };
};
