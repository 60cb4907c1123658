import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {
  implementDoctorSheets,
  SHEET_MARGIN_POINTS,
} from '../../src/services/doctorSheets';
import { colors } from '../../src/styles/colors';
import { makeFolder, removePath } from './folders';

const A4_POINTS = { width: 595, height: 842 };

// Android shares files only from the cache.
const folder = () => `${BlobUtil.fs.dirs.CacheDir}/doctor-sheets`;

// iOS takes its margins as an option, and Android from the page's style.
const withMargins = html =>
  Platform.OS === 'ios'
    ? { html, padding: SHEET_MARGIN_POINTS }
    : {
        html: html.replace(
          '</style>',
          `@page { margin: ${SHEET_MARGIN_POINTS}pt }</style>`,
        ),
      };

export const doctorSheets = implementDoctorSheets({
  print: async (html, name) => {
    const { filePath } = await generatePDF({
      ...withMargins(html),
      ...A4_POINTS,
      bgColor: colors.surface,
    });
    const path = `${folder()}/${name}`;
    await removePath(folder());
    await makeFolder(folder());
    await BlobUtil.fs.mv(filePath, path);
    return `file://${path}`;
  },
  share: url =>
    Share.open({ url, type: 'application/pdf', failOnCancel: false }),
  erase: () => removePath(folder()),
});
