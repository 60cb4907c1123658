import ImageResizer from '@bam.tech/react-native-image-resizer';
import { ANALYSIS_TIMEOUT_MS, LONG_EDGE_PX } from '@neven/domain/lab/limits';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { implementLabFiles, newFileName } from '../../src/services/labFiles';
import {
  makeFolder,
  pathOf,
  removeFrom,
  removeLeftovers,
  removePath,
} from './folders';

const JPEG_QUALITY = 90;

const folder = () => `${BlobUtil.fs.dirs.DocumentDir}/lab-pages`;
const pagePath = name => `${folder()}/${name}`;

const moveIn = async (path, extension) => {
  const name = newFileName(extension);
  await makeFolder(folder());
  await BlobUtil.fs.mv(path, pagePath(name));
  return name;
};

const pickPhotos = async most => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
  });
  if (errorCode) {
    throw new Error(`The gallery failed: ${errorCode}`);
  }
  return assets.map(({ uri }) => uri);
};

const keepPhoto = async uri => {
  // A photo's metadata tells where it was taken.
  const keepsMetadata = false;
  try {
    const { path } = await ImageResizer.createResizedImage(
      uri,
      LONG_EDGE_PX,
      LONG_EDGE_PX,
      'JPEG',
      JPEG_QUALITY,
      0,
      null,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return await moveIn(path, 'jpg');
  } finally {
    // Anything but a file would be the gallery's original.
    if (uri.startsWith('file:')) {
      await removePath(pathOf(uri));
    }
  }
};

const pickPdf = async () => {
  try {
    const [{ uri, size }] = await pick({ type: types.pdf });
    return { uri, size };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const keepPdf = async uri => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'report.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const name = await moveIn(pathOf(copy.localUri), 'pdf');
  const { size } = await BlobUtil.fs.stat(pagePath(name));
  return { name, size: Number(size) };
};

const upload = async ({ url, headers, field, names, signal, onProgress }) => {
  // The library's own limit is a minute. The caller's signal should come first.
  const task = BlobUtil.config({ timeout: 2 * ANALYSIS_TIMEOUT_MS }).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    names.map(name => ({
      name: field,
      filename: name,
      type: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
      data: BlobUtil.wrap(pagePath(name)),
    })),
  );
  task.uploadProgress((sent, total) => onProgress(sent / total));
  signal.addEventListener('abort', () => task.cancel());
  const response = await task;
  return { status: response.info().status, text: await response.text() };
};

const keepOnly = async names => {
  await removeFrom(folder(), name => !names.includes(name));
  await removeLeftovers();
};

export const labFiles = implementLabFiles({
  pickPhotos,
  keepPhoto,
  pickPdf,
  keepPdf,
  upload,
  keepOnly,
  locate: async name =>
    (await BlobUtil.fs.exists(pagePath(name)))
      ? `file://${pagePath(name)}`
      : null,
  remove: names => Promise.all(names.map(name => removePath(pagePath(name)))),
  erase: () => keepOnly([]),
});
