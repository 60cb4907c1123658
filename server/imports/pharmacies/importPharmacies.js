import { loadGazetteer } from '../../pharmacies/gazetteer.js';
import { isDrastic, planList } from '../../pharmacies/planList.js';
import { applyPlan, holdList, sourceOfFile } from '../../pharmacies/sources.js';
import { changePharmacies, loadEntries } from '../../pharmacies/store.js';
import { createReport } from '../report.js';
import { readEntries } from './readEntries.js';
import { readList } from './readList.js';
import { readOsm } from './readOsm.js';

/**
 * Replaces what `source` says with an OpenStreetMap export or a CSV or XLSX list. `eiks` marks
 * a chain's own list, and names the only companies that it may speak for.
 */
export const importPharmacies = async (
  db,
  file,
  { source, eiks, isDryRun } = {},
) => {
  const report = createReport(file);
  const osmRows = await readOsm(file);
  const isOsm = osmRows !== null;
  const { entries, rejected } = readEntries(
    osmRows ?? (await readList(file)),
    { gazetteer: await loadGazetteer(db), isOsm, eiks },
    report,
  );

  return changePharmacies(db, async client => {
    const stored = await loadEntries(client);
    const list = {
      source: source ?? sourceOfFile(file.name, entries, stored),
      kind: (eiks && 'chain') || (isOsm ? 'osm' : 'list'),
      eiks,
      entries,
      rejected,
    };
    const plan = planList(list, stored);
    const isHeld = isDrastic(plan);
    if (!isDryRun) {
      await (isHeld ? holdList(client, list) : applyPlan(client, list, plan));
    }
    return {
      ...report,
      source: list.source,
      counts: { ...plan.counts, warnings: report.warningCount },
      ...(isHeld && {
        held: true,
        skipped: `the list is held, as it would retire ${plan.counts.retired} of its source's ${plan.earlierCount} pharmacies. If they have closed, the operator runs: catalogue pharmacies accept "${list.source}"`,
      }),
    };
  });
};
