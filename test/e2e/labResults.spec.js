import { reportPdf } from '../lab/reportPdf.js';
import { expect, test } from './support/fixtures.js';
import {
  addReport,
  bloodTest,
  button,
  fillMarker,
  OTHER_ROWS,
  readSheet,
  relaunchIntoLab,
  setSandbox,
  startTrial,
} from './support/labSteps.js';
import { openApp } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

const FIRST = { isFirst: true };

test.beforeEach(async ({ page, site }) => {
  await openApp(page, site);
  await startTrial(page);
});

/** The trend's shapes as the page has laid them out, all measured at one moment. */
const measureChart = page =>
  page.getByRole('img', { name: 'Графика' }).evaluate(chart => {
    const boxesOf = selector =>
      Array.from(chart.querySelectorAll(selector), shape =>
        shape.getBoundingClientRect().toJSON(),
      );
    return {
      points: boxesOf('[data-testid=chart-point]').map(box => ({
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
      })),
      bands: boxesOf('[data-testid=chart-band]'),
      line: boxesOf('[data-testid=chart-lines] path')[0],
      canvas: boxesOf('[data-testid=chart-lines] svg:has(path)')[0],
    };
  });

test('Acceptance 10: two reports with haemoglobin plot two points against the reference band', async ({
  page,
}) => {
  await addReport(
    page,
    await bloodTest('2026-03-02', '11,2', { unit: 'g/dL', range: '12 - 16' }),
    FIRST,
  );
  await press(page, 'Назад');
  await addReport(page, await bloodTest('2026-10-12', '135'));
  await press(page, 'Назад');

  await openTab(page, 'Показатели');
  const trend = shown(page, 'trend').filter({ hasText: 'Хемоглобин' });
  await expect(trend).toContainText(/135 g\/L.*По-високо отпреди/);
  await trend.click();
  await expect(
    page.getByRole('img', { name: '02.03.2026: 112 g/L; 12.10.2026: 135 g/L' }),
  ).toBeVisible();
  await expect(shown(page, 'chart-point')).toHaveCount(2);

  await expect(async () => {
    const {
      points: [low, normal],
      bands,
      line,
      canvas,
    } = await measureChart(page);
    const valueAt = ({ y }) =>
      120 + (40 * (bands[0].bottom - y)) / bands[0].height;
    expect(bands).toHaveLength(1);
    expect([low, normal].map(valueAt).map(Math.round)).toEqual([112, 135]);
    expect(Math.hypot(line.left - low.x, line.bottom - low.y)).toBeLessThan(2);
    expect(Math.hypot(line.right - normal.x, line.top - normal.y)).toBeLessThan(
      2,
    );
    expect(canvas.right).toBeGreaterThan(line.right);
  }).toPass({ timeout: 20000 });
});

test("Acceptance 11: the doctor's sheet is a PDF with markers, values, ranges and the test date", async ({
  page,
}) => {
  await addReport(page, await bloodTest('2026-03-02', '131'), FIRST);
  await press(page, 'Назад');
  await addReport(page, await bloodTest('2026-10-12', '112'));
  await press(page, 'Добави показател');
  await fillMarker(page, {
    Показател: '<b>Мой</b> тест',
    Резултат: '<5,0',
    Единица: 'µg/L',
    До: '7.50',
  });
  await press(page, 'Запази');

  const [{ text, size }, ...otherPages] = await readSheet(page);
  expect(otherPages).toEqual([]);
  expect(size.map(points => Math.round((points / 72) * 25.4))).toEqual([
    210, 297,
  ]);
  for (const line of [
    'Дата на изследването: 12.10.2026',
    'Хемоглобин 112 g/L 120 – 160 ↓ Ниско 02.03.2026: 131',
    'Креатинин 71 µmol/L 44 – 97 В норма',
    '<0,5 mg/L <5,0 В норма',
    '<b>Мой</b> тест <5,0 * µg/L <7,50 В норма',
    '* Поправено или въведено от потребителя',
    'Това не е диагноза',
  ]) {
    expect(text).toContain(line);
  }
});

test('60 markers break across pages between rows', async ({ page }) => {
  const rows = Array.from({ length: 58 }, (_, at) => ({
    name: `Рядък изследван фактор тип ${'БГДЖЗФЛП'[at % 8]}${'БГДЖЗФЛП'[Math.floor(at / 8)]}`,
    value: String(101 + at),
    unit: 'U/L',
    range: '10 - 900',
  }));
  await addReport(
    page,
    await reportPdf({ rows: [...OTHER_ROWS, ...rows] }),
    FIRST,
  );

  const texts = (await readSheet(page)).map(({ text }) => text);
  expect(texts.length).toBeGreaterThan(1);
  expect(texts[1]).toMatch(/^Показател Резултат/);
  expect(
    rows.filter(
      ({ name, value }) =>
        !texts.some(text => text.includes(`${name} ${value} U/L 10 – 900`)),
    ),
  ).toEqual([]);
});

test('a doubtful value comes first and joins the trend once confirmed, and a correction moves its flag', async ({
  page,
}) => {
  await addReport(page, await bloodTest(null, '135', { flag: 'H' }), FIRST);
  await page.getByRole('button', { name: 'Посочете датата' }).click();
  await page
    .getByRole('textbox', { name: 'Дата на изследването' })
    .fill('2025-02-03');
  await press(page, 'Запази');
  await expect(shownText(page, '03.02.2025')).toBeVisible();
  await expect(shown(page, 'marker').first()).toContainText(
    'ХемоглобинНепотвърдено',
  );
  expect((await readSheet(page))[0].text).toMatch(
    /Хемоглобин 135 \(\?\).*непотвърдено/,
  );

  await press(page, 'Назад');
  await openTab(page, 'Показатели');
  await expect(shown(page, 'trend')).toHaveCount(2);
  await openTab(page, 'Резултати');
  await shown(page, 'report').click();

  await press(page, 'Сравни с оригинала: Хемоглобин');
  await expect(shown(page, 'original').locator('img')).toBeVisible();
  await fillMarker(page, { Резултат: '115,5x' });
  await press(page, 'Потвърди');
  await expect(shownText(page, /Въведете число като/)).toBeVisible();
  await fillMarker(page, { Резултат: '115.5' });
  await press(page, 'Потвърди');
  await expect(
    shown(page, 'marker').filter({ hasText: 'Хемоглобин' }),
  ).toContainText(/Ниско115,5 g\/L.*Поправено/);

  await press(page, 'Поправи: Креатинин');
  await press(page, 'Изтрий показателя');
  await press(page, 'Изтрий');
  await expect(shown(page, 'marker')).toHaveCount(2);
  await press(page, 'Графика: Хемоглобин');
  await expect(shown(page, 'chart-point')).toHaveCount(1);
});

test("a mother's and a child's haemoglobin share no trend and no sheet", async ({
  page,
}) => {
  await addReport(page, await bloodTest('2026-03-02', '148'), FIRST);
  await press(page, 'Назад');
  await addReport(page, await bloodTest('2026-10-12', '112'));
  await press(page, 'За кого е: Аз');
  await press(page, 'Добави човек');
  await page.getByRole('dialog').getByRole('textbox').fill('Ани');
  await press(page, 'Запази');
  await expect(button(page, 'За кого е: Ани')).toBeVisible();

  await press(page, 'Графика: Хемоглобин');
  await expect(shown(page, 'reading')).toHaveText([/112 g\/L/]);
  const [{ text }] = await readSheet(page);
  expect(text).toContain('Пациент: Ани');
  expect(text).not.toContain('148');
});

test('a lapsed subscriber reads and exports everything, offline too, and adds nothing', async ({
  page,
  context,
}) => {
  await addReport(page, await bloodTest('2026-03-02', '131'), FIRST);
  await setSandbox(page, { endsAt: Date.parse('2020-01-01') });
  await relaunchIntoLab(page);
  await expect(shownText(page, 'Нямате активен абонамент')).toBeVisible();
  await expect(button(page, 'Ново изследване')).toBeDisabled();

  await shown(page, 'report').click();
  expect((await readSheet(page))[0].text).toContain('Хемоглобин 131');
  await expect(button(page, 'Поправи: Хемоглобин')).toBeHidden();
  await context.setOffline(true);
  await press(page, 'Графика: Хемоглобин');
  await expect(shown(page, 'chart-point')).toHaveCount(1);
});
