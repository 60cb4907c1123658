import axios from 'axios';
import {
  implementDoctorSheets,
  SHEET_MARGIN_POINTS,
} from '../../../src/services/doctorSheets';

const link = document.createElement('a');
const erase = async () => URL.revokeObjectURL(link.href);

/** The dev server's Chromium prints the sheet, and sharing downloads it. */
export const doctorSheets = implementDoctorSheets({
  print: async (html, name) => {
    const { data } = await axios.put(
      '/print',
      { html, marginPoints: SHEET_MARGIN_POINTS },
      { responseType: 'blob' },
    );
    await erase();
    return Object.assign(link, {
      href: URL.createObjectURL(data),
      download: name,
    }).href;
  },
  share: async () => link.click(),
  erase,
});
