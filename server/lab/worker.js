import { yieldToSearches } from '../yieldToSearches.js';
import { checkImage, decodeImage } from './pages/image.js';
import { readPdfText, renderPdfPage } from './pages/pdf.js';
import { serveTasks } from './pool.js';
import { readReport } from './report/readReport.js';

const NICENESS = 4;

let engines;

serveTasks({
  /** Each page's words, or null for a page that has to be scanned. */
  open: async ({ kind, files }) => {
    if (kind === 'pdf') {
      return readPdfText(files[0]);
    }
    for (const [i, file] of files.entries()) {
      await checkImage(file, i + 1);
    }
    return files.map(() => null);
  },

  scan: async ({ kind, file, page }) => {
    yieldToSearches(NICENESS);
    // A process that only opens files never loads the engines.
    const { scanPage, startEngines } = await import('./ocr/scanPage.js');
    const isPhoto = kind !== 'pdf';
    const image = await (isPhoto ? decodeImage : renderPdfPage)(file, page);
    engines ??= await startEngines();
    return { ...(await scanPage(image, engines)), isScanned: true, isPhoto };
  },

  read: ({ pages, ...options }) => readReport(pages, options),
});
