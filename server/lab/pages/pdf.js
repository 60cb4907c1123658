import { fileURLToPath } from 'node:url';
import { MOST_PAGES } from '@neven/domain/lab/limits';
import { createCanvas } from '@napi-rs/canvas';
import {
  OPS,
  VerbosityLevel,
  getDocument,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { Refusal } from '../../refusal.js';
import { MOST_MEGAPIXELS, refuse } from '../refusals.js';
import { LONGEST_SIDE, toGrey } from './image.js';
import { holdsResults, isLegible, placeText } from './textLayer.js';

const MOST_TEXT_RUNS = 10000;
const INVISIBLE_TEXT = 3;
// Type that was turned into outlines is one path a letter or a word.
const FEWEST_OUTLINES = 100;
const PICTURES = [
  OPS.paintImageXObject,
  OPS.paintInlineImageXObject,
  OPS.paintImageMaskXObject,
];

const assets = folder =>
  fileURLToPath(
    new URL(`${folder}/`, import.meta.resolve('pdfjs-dist/package.json')),
  );

const withPdf = async (file, work) => {
  const loading = getDocument({
    data: new Uint8Array(file),
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
    maxImageSize: MOST_MEGAPIXELS * 1e6,
    cMapUrl: assets('cmaps'),
    standardFontDataUrl: assets('standard_fonts'),
    wasmUrl: assets('wasm'),
  });
  try {
    return await work(await loading.promise);
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    throw refuse(
      error.name === 'PasswordException' ? 'pdf_locked' : 'pdf_broken',
    );
  } finally {
    await loading.destroy();
  }
};

const readPage = async page => {
  const { items } = await page.getTextContent();
  if (items.length > MOST_TEXT_RUNS) {
    throw refuse('not_a_report', page.pageNumber);
  }
  const words = placeText(items, page.getViewport({ scale: 1 }));
  if (!isLegible(words)) {
    return null;
  }
  const { fnArray, argsArray } = await page.getOperatorList();
  const hasPicture = fnArray.some(step => PICTURES.includes(step));
  // A scanner's own reading lies unseen over its picture, and says nothing of its doubts.
  const isScannersReading =
    hasPicture &&
    fnArray.some(
      (step, i) =>
        step === OPS.setTextRenderingMode && argsArray[i][0] === INVISIBLE_TEXT,
    );
  const mayDrawResults =
    hasPicture ||
    fnArray.filter(step => step === OPS.constructPath).length > FEWEST_OUTLINES;
  return isScannersReading || (mayDrawResults && !holdsResults(words))
    ? null
    : { words };
};

/** Each page's `{words}`, or null where it has no text layer to trust. */
export const readPdfText = file =>
  withPdf(file, async pdf => {
    if (pdf.numPages > MOST_PAGES) {
      throw refuse('too_many_pages');
    }
    const pages = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      pages.push(await readPage(await pdf.getPage(number)));
    }
    return pages;
  });

export const renderPdfPage = (file, number) =>
  withPdf(file, async pdf => {
    const page = await pdf.getPage(number);
    const size = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({
      scale: LONGEST_SIDE / Math.max(size.width, size.height),
    });
    const [width, height] = [viewport.width, viewport.height].map(Math.ceil);
    const canvas = createCanvas(width, height);
    await page.render({ canvas, viewport }).promise;
    return toGrey(
      sharp(canvas.getContext('2d').getImageData(0, 0, width, height).data, {
        raw: { width, height, channels: 4 },
      }).removeAlpha(),
    );
  });
