import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { reportPdf } from '../../lab/reportPdf.js';
import { openTab, press } from './steps.js';

const SANDBOX_KEY = 'sandbox-store';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const readSandbox = page =>
  page.evaluate(key => JSON.parse(localStorage.getItem(key)), SANDBOX_KEY);

/** Changes the sandbox store's account behind the app's back. */
export const setSandbox = async (page, changes) =>
  page.evaluate(
    ([key, account]) => localStorage.setItem(key, account),
    [SANDBOX_KEY, JSON.stringify({ ...(await readSandbox(page)), ...changes })],
  );

export const openLab = page => openTab(page, 'Изследвания');

export const relaunchIntoLab = async page => {
  await page.reload();
  await openLab(page);
};

export const startTrial = async page => {
  await openLab(page);
  await press(page, 'Започни безплатния месец');
  await expect(button(page, 'Ново изследване')).toBeEnabled();
};

/** Presses the button whose name has `name`, and answers its file dialog with `buffers`. */
export const chooseFiles = async (page, name, ...buffers) => {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name }).click();
  await (
    await choosing
  ).setFiles(
    buffers.map((buffer, at) => ({
      name: `file-${at}`,
      mimeType: 'application/octet-stream',
      buffer,
    })),
  );
};

export const pressAnalyse = async page => {
  await press(page, 'Анализирай');
  await press(page, 'Съгласявам се');
};

export const waitForReport = page =>
  button(page, 'Справка за лекаря').waitFor({ timeout: 100000 });

/** From the Lab tab to a finished report. Only the first asks for consent. */
export const addReport = async (page, pdf, { isFirst = false } = {}) => {
  await press(page, 'Ново изследване');
  await chooseFiles(page, 'PDF файл', pdf);
  await (isFirst ? pressAnalyse(page) : press(page, 'Анализирай'));
  await waitForReport(page);
};

/** Fills the marker form's fields by label. */
export const fillMarker = async (page, fields) => {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
};

/** Makes the doctor's sheet, and reads each page's text and size back from the PDF. */
export const readSheet = async page => {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const downloading = page.waitForEvent('download', { timeout: 90000 });
  await press(page, 'Справка за лекаря');
  const path = await (await downloading).path();
  const pdf = await getDocument(new Uint8Array(await readFile(path))).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const sheet = await pdf.getPage(number);
    const { items } = await sheet.getTextContent({
      disableNormalization: true,
    });
    pages.push({
      size: sheet.view.slice(2),
      text: items
        .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
        .join('')
        .replace(/\s+/g, ' '),
    });
  }
  await pdf.destroy();
  return pages;
};

export const haemoglobinRow = (value, changes) => ({
  name: 'Хемоглобин',
  value,
  unit: 'g/L',
  range: '120 - 160',
  ...changes,
});

export const OTHER_ROWS = [
  { name: 'Креатинин', value: '71', unit: 'umol/l', range: '44 - 97' },
  { name: 'CRP', value: '<0,5', unit: 'mg/l', range: '<5,0' },
];

/** A lab's PDF with that haemoglobin and `OTHER_ROWS`. */
export const bloodTest = (date, ...haemoglobin) =>
  reportPdf({ date, rows: [haemoglobinRow(...haemoglobin), ...OTHER_ROWS] });
