import { createSandboxBilling } from './billing';
import { datePicker } from './datePicker';
import { doctorSheets } from './doctorSheets';
import { labFiles } from './labFiles';
import { pageCamera } from './pageCamera';
import { pdfViewer } from './pdfViewer';

export const createLabServices = apiUrl => ({
  billing: createSandboxBilling(apiUrl),
  datePicker,
  doctorSheets,
  labFiles,
  pageCamera,
  pdfViewer,
});
