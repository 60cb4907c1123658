import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startEngines } from '../../server/lab/ocr/scanPage.js';
import { box, scanLines } from './scanLines.js';

const engines = await startEngines();
after(engines.tesseract.stop);

const assertRead = async (rows, expected, options) =>
  assert.deepEqual(await scanLines(engines, rows, options), expected);

const assertReadAsTyped = (rows, options) =>
  assertRead(
    rows,
    rows.map(cells => cells.join('|')),
    options,
  );

test('arrows and triangles stay apart from the digit 1', () =>
  assertReadAsTyped(
    [
      ['Platelets', '111 ↓', 'g/L', '141-411'],
      ['Glucose', '11.1 ↑', 'mmol/L', '3.1 - 6.1'],
      ['Ferritin', '▲ 191', 'ng/mL', '11 - 151'],
      ['Calcium', '▼ 1.91', 'mmol/L', '2.11 - 2.51'],
    ],
    { font: 'PTSans' },
  ));

test('a 1 with a heavy flag and no foot is no arrow', () => {
  const one = (row, x) => [
    box(row, { x: x + 2.4, above: 7.2, width: 1, height: 7.2 }),
    box(row, { x: x + 1.4, above: 6.5, width: 1, height: 1.2 }),
    box(row, { x: x + 0.6, above: 5.9, width: 1, height: 1.1 }),
  ];
  return assertRead(
    [['Haemoglobin', { text: '35', x: 195.6 }, 'g/L', '120 - 160']],
    ['Haemoglobin|135|g/L|120 - 160'],
    { under: one(0, 190) },
  );
});

test('leaders are left out, and the decimal point after them is not', () =>
  assertRead(
    [[`Glucose ${'.'.repeat(42)}`, '1.5', 'mmol/L', '3.9 - 6.1']],
    ['Glucose|1.5|mmol/L|3.9 - 6.1'],
  ));

test('the dots of a range, and a star or dash alone, are kept', () =>
  assertReadAsTyped([
    ['Leukocytes', '5.15', '*', '3.50 .. 10.50'],
    ['Monocytes', '0.26', '-', '135 .. 180'],
  ]));

test("a typewriter's bars and the pointer of a scale are no digits", () =>
  assertRead(
    [
      ['| Sodium', '| 138', '| mmol/L', '| 136 - 145'],
      ['| Potassium', '| 4.3', '| mmol/L', '| 3.5 - 5.1'],
    ],
    ['Sodium|138|mmol/L|136 - 145', 'Potassium|4.3|mmol/L|3.5 - 5.1'],
    {
      font: 'DejaVuMono',
      under: [
        box(0, { x: 470, above: 5, width: 36, height: 3, colour: '#ccc' }),
        box(0, { x: 480, above: 8, width: 3, height: 9 }),
      ],
    },
  ));

test('light type on a dark band is read', () =>
  assertRead(
    [
      ['Parameter', 'Result', 'Unit', 'Reference range'].map(text => ({
        text,
        colour: 'white',
        bold: true,
      })),
    ],
    ['Parameter|Result|Unit|Reference range'],
    {
      under: [
        box(0, { x: 24, above: 12, width: 420, height: 17, colour: '#444' }),
      ],
    },
  ));

test('bold type between close rules is not taken for such a band', () =>
  assertRead(
    [['Platelets', { text: '388', bold: true }, 'mmol/L', '140 - 440']],
    ['Platelets|388|mmol/L|140 - 440'],
    {
      under: [10, -3].map(above =>
        box(0, { x: 24, above, width: 420, height: 1 }),
      ),
    },
  ));

test('a raised exponent is read, apart from the result before it', async () => {
  const lines = await scanLines(
    engines,
    [
      ['Leukocytes', '12.59 10⁹/L'],
      ['Erythrocytes', '4.86 10¹²/L'],
    ],
    { font: 'DejaVuSans' },
  );
  assert.match(lines[0], /\|12\.59 10\^?9\/L$/);
  assert.match(lines[1], /\|4\.86 10\^?12\/L$/);
});

test('the I of IU never joins the number before it', () =>
  assertReadAsTyped([['Anti-TPO', '34 IU/mL']], { font: 'PTSans' }));

test('labels of sex, limits in words and ГПТ are read in Cyrillic', async () => {
  const lines = await scanLines(
    engines,
    [
      ['Хемоглобин', '125', 'g/L', 'м. 135 - 180; ж. 120 - 160'],
      ['АЛАТ (ГПТ)', '28', 'U/L', 'до 41'],
    ],
    { font: 'Tinos' },
  );
  assert.match(lines[0], /\|м\. 135 - 180; ж\. 120 - 160$/);
  assert.match(lines[1], /\(гпт\)\|28\|U\/L\|до 41$/i);
});

test('dates keep their spaces, and a dotted zero alone is read', () =>
  assertReadAsTyped(
    [['Drawn 02/06/2026 09:57'], ['Bilirubin', '5.9', '0', '5.1']],
    { font: 'Cousine' },
  ));

test('English words that look Cyrillic stay Latin on an English page', () =>
  assertReadAsTyped([
    ['Drawn on March 27, 2026'],
    ['Free T4', '17.2', 'pmol/L', 'up to 22'],
  ]));

test('the ends of a range in words stay apart', async () => {
  const lines = await scanLines(
    engines,
    [['Тромбоцити', '390', 'g/L', 'от 140 до 440']],
    { font: 'Lato' },
  );
  assert.match(lines[0], /\|(от|ot) 140 до 440$/i);
});

test('a Latin start of a Bulgarian name is kept', () =>
  assertRead(
    [
      [
        { text: 'VLDL-холестерол', font: 'PTSerif' },
        '0.63',
        'mmol/L',
        '0.1 - 0.9',
      ],
    ],
    ['VLDL-холестерол|0.63|mmol/L|0.1 - 0.9'],
  ));

test('a long line of small grey type keeps its dash and comparator', async () => {
  const ranges = ['62 - 115 mmol/L', '202 - 416 mmol/L', '≤ 5.2 mmol/L'];
  const lines = await scanLines(
    engines,
    ranges.map(range => [
      { text: `Референтни стойности: ${range}`, size: 7.5, colour: '#777' },
    ]),
  );
  assert.deepEqual(
    lines.map(line => line.replace(/[^\d.<-]/g, '')),
    ['62-115', '202-416', '<5.2'],
  );
});
