import { implementDatePicker } from '../../src/services/datePicker';
import { implementDoctorSheets } from '../../src/services/doctorSheets';
import { implementLabFiles, newFileName } from '../../src/services/labFiles';
import { implementPageCamera } from '../../src/services/pageCamera';
import { implementPdfViewer } from '../../src/services/pdfViewer';
import { createMemoryBilling } from './memoryBilling';

const Nothing = () => null;
const done = async () => {};

/** Holds only file `names`. Each of its `uploads` waits for the test to `answer` or `fail` it. */
const createMemoryLabFiles = () => {
  const names = new Set();
  const uploads = [];
  const keep = extension => [...names.add(newFileName(extension))].at(-1);
  return implementLabFiles({
    names,
    uploads,
    pickPhotos: async () => [],
    pickPdf: async () => null,
    keepPhoto: async () => keep('jpg'),
    keepPdf: async () => ({ name: keep('pdf'), size: 1 }),
    locate: async name => (names.has(name) ? `memory:${name}` : null),
    upload: request =>
      new Promise((resolve, fail) => {
        const answer = (status, body) =>
          resolve({ status, text: JSON.stringify(body) });
        uploads.push({ ...request, answer, fail });
      }),
    remove: async unwanted => unwanted.forEach(name => names.delete(name)),
    keepOnly: async wanted =>
      names.forEach(name => wanted.includes(name) || names.delete(name)),
    erase: async () => names.clear(),
  });
};

/** The lab tab's services, in memory. */
export const createMemoryLab = entitlement => ({
  billing: createMemoryBilling(entitlement),
  labFiles: createMemoryLabFiles(),
  doctorSheets: implementDoctorSheets({
    print: done,
    share: done,
    erase: done,
  }),
  pageCamera: implementPageCamera({
    Viewfinder: Nothing,
    requestAccess: done,
    openSettings: done,
  }),
  pdfViewer: implementPdfViewer({ PdfView: Nothing }),
  datePicker: implementDatePicker({ PastDayPicker: Nothing }),
});
