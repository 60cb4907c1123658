import { program } from 'commander';
import { createReader } from '../../server/lab/createReader.js';
import { filesOf, generateReport } from './generateReport.js';
import { HELD_OUT_LAYOUTS, TUNING_LAYOUTS } from './layouts.js';
import { score } from './score.js';

const REPORTS = { pdf: 20, scan: 2, photo: 2, bad: 1 };
const TURNS = [0, 90, 0, 180, 0, 270];
const PATIENCE_MS = 290000;
// Move this on after mending what a run has shown.
const FIRST_SEED = 20;

program
  .description('Measures the lab reader on generated reports.')
  .argument('[input...]', Object.keys(REPORTS).join(', '), Object.keys(REPORTS))
  .option('--tuning', 'use the layouts that the reader was developed against')
  .option('--misses', 'list each row that was not read right')
  .parse();
const { tuning, misses } = program.opts();
const layouts = Object.entries(tuning ? TUNING_LAYOUTS : HELD_OUT_LAYOUTS);
const reader = createReader({ workers: 2, timeoutMs: PATIENCE_MS });

const measureReport = async (kind, [name, layout], seed, turn) => {
  const { sheets, truth } = generateReport(layout, seed);
  const files = await filesOf(sheets, kind, { seed: name + seed, turn });
  const answer = await reader.read(files, { language: 'bg' }).catch(error => {
    if (error.statusCode !== 422) {
      throw error;
    }
  });
  if (!answer) {
    return { reports: 1, refused: 1 };
  }
  const result = score(truth, answer);
  if (misses) {
    result.silentlyWrong.forEach(marker =>
      console.log(kind, name, seed, 'WRONG', marker.name, marker.value),
    );
    for (const { code, value } of result.missed) {
      const read = answer.markers.filter(
        marker =>
          marker.value === value ||
          (marker.code === code && marker.explanation),
      );
      console.log(
        kind,
        name,
        seed,
        code,
        value,
        JSON.stringify(read, [
          'name',
          'value',
          'valueText',
          'unit',
          'refLow',
          'refHigh',
          'refText',
          'needsCheck',
        ]),
      );
    }
  }
  return {
    reports: 1,
    refused: 0,
    rows: truth.markers.length,
    right: truth.markers.length - result.missed.length,
    needsCheck: result.doubted.length,
    'wrong values unmarked': result.silentlyWrong.length,
    'wrong ranges unmarked': result.silentlyWrongRanges.length,
    'dates right': Number(answer.testDate === truth.testDate),
    'dates wrong': Number(![truth.testDate, null].includes(answer.testDate)),
  };
};

const totals = {};
for (const kind of program.processedArgs[0]) {
  totals[kind] = {};
  for (let i = 0; i < REPORTS[kind] * layouts.length; i++) {
    const seed = FIRST_SEED + Math.floor(i / layouts.length);
    const turn = kind === 'photo' ? TURNS[(i + seed) % TURNS.length] : 0;
    const counts = await measureReport(
      kind,
      layouts[i % layouts.length],
      seed,
      turn,
    );
    for (const [what, count] of Object.entries(counts)) {
      totals[kind][what] = (totals[kind][what] ?? 0) + count;
    }
  }
}
await reader.close();
console.table(totals);
