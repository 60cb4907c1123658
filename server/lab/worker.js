import { constants, getPriority, setPriority } from 'node:os';
import { checkImage } from './pages/image.js';
import { readPdfText } from './pages/pdf.js';
import { serveTasks } from './pool.js';
import { refuse } from './refusals.js';
import { readReport } from './report/readReport.js';

// Searches come first. Only root may raise a priority, so one that is lower already stays.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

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

  scan: async ({ page }) => {
    throw refuse('page_unreadable', page);
  },

  read: ({ pages, ...options }) => readReport(pages, options),
});
