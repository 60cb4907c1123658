import { createHttp } from '../../src/api/http';
import { createBilling } from '../billing/createBilling';
import { createPhoneStore } from '../billing/phoneStore';
import { datePicker } from './datePicker';
import { doctorSheets } from './doctorSheets';
import { labFiles } from './labFiles';
import { pageCamera } from './pageCamera';
import { pdfViewer } from './pdfViewer';

export const createLabServices = apiUrl => ({
  billing: createBilling(createPhoneStore(), createHttp(apiUrl)),
  datePicker,
  doctorSheets,
  labFiles,
  pageCamera,
  pdfViewer,
});
