import { Platform } from 'react-native';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { doctorSheets } from './doctorSheets';
import { labFiles } from './labFiles';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PAGES = '/Documents/lab-pages';
const disk = new Set();
const under = folder =>
  [...disk].filter(path => `${path}/`.startsWith(`${folder}/`));
const write = path => disk.add(path) && path;

beforeEach(() => {
  Platform.OS = 'ios';
  disk.clear();
  Object.assign(BlobUtil, {
    wrap: path => `wrapped:${path}`,
    fs: {
      dirs: { DocumentDir: '/Documents', CacheDir: '/Caches' },
      exists: async path => under(path).length > 0,
      ls: async folder =>
        under(folder).map(path => path.slice(folder.length).split('/')[1]),
      mkdir: async () => {},
      mv: async (from, to) => disk.delete(from) && write(to),
      stat: async () => ({ size: '2048' }),
      unlink: async path => under(path).forEach(file => disk.delete(file)),
    },
  });
  ImageResizer.createResizedImage.mockImplementation(async () => ({
    path: write('/Caches/small.jpg'),
  }));
  generatePDF.mockImplementation(async () => ({
    filePath: write('/tmp/made.pdf'),
  }));
});

test('a photo is shrunk without its metadata, and leaves no copy', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: `file://${write('/tmp/picked.jpg')}` }],
  });
  const [uri] = await labFiles.pickPhotos(3);
  const name = await labFiles.keepPhoto(uri);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
  });
  const [, width, height, , , , , keepsMetadata] =
    ImageResizer.createResizedImage.mock.lastCall;
  expect([width, height, keepsMetadata]).toEqual([2000, 2000, false]);
  expect([...disk]).toEqual([`${PAGES}/${name}`]);
  expect(await labFiles.locate(name)).toBe(`file://${PAGES}/${name}`);

  await labFiles.remove([name, 'restored.jpg']);
  expect(await labFiles.locate(name)).toBeNull();
});

test('a PDF is moved in and measured, and closing a picker is no error', async () => {
  keepLocalCopy.mockResolvedValue([
    {
      status: 'success',
      localUri: `file://${write('/Caches/copy/report.pdf')}`,
    },
  ]);
  const { name, size } = await labFiles.keepPdf('content://report');
  expect([size, ...disk]).toEqual([2048, `${PAGES}/${name}`]);

  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect([await labFiles.pickPdf(), await labFiles.pickPhotos(5)]).toEqual([
    null,
    [],
  ]);
});

test('an upload sends the pages in order, reports progress, and is cancelled by its signal', async () => {
  const task = Object.assign(
    Promise.resolve({ info: () => ({ status: 422 }), text: () => '{}' }),
    {
      uploadProgress: report => report(25, 100),
      cancel: jest.fn(),
    },
  );
  const fetch = jest.fn(() => task);
  BlobUtil.config = () => ({ fetch });
  const controller = new AbortController();
  const onProgress = jest.fn();

  const answer = await labFiles.upload({
    url: 'api',
    field: 'pages',
    names: ['b.jpg', 'a.jpg'],
    signal: controller.signal,
    onProgress,
  });
  controller.abort();
  expect(answer).toEqual({ status: 422, text: '{}' });
  expect(fetch.mock.lastCall[3]).toMatchObject([
    { name: 'pages', data: `wrapped:${PAGES}/b.jpg` },
    { name: 'pages', data: `wrapped:${PAGES}/a.jpg` },
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(task.cancel).toHaveBeenCalled();
});

test.each([
  ['ios', { padding: 42, html: '<style></style>' }],
  ['android', { html: '<style>@page { margin: 42pt }</style>' }],
])(
  'on %s a sheet is white A4 with margins, and replaces the last',
  async (platform, margins) => {
    Platform.OS = platform;
    await doctorSheets.print('', 'old.pdf');
    await doctorSheets.share(
      await doctorSheets.print('<style></style>', 'new.pdf'),
    );

    expect(generatePDF).toHaveBeenLastCalledWith({
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
      ...margins,
    });
    expect([...disk]).toEqual(['/Caches/doctor-sheets/new.pdf']);
    expect(Share.open.mock.lastCall[0]).toMatchObject({
      url: 'file:///Caches/doctor-sheets/new.pdf',
      failOnCancel: false,
    });
  },
);

test('erasing removes pages, sheets and what the libraries left, and nothing else', async () => {
  await labFiles.keepPhoto('content://gallery/1');
  await doctorSheets.print('', 'sheet.pdf');
  [
    '/Caches/VisionCamera_1.jpg',
    '/Caches/0f8fad5b-d9cb-469f-a165-70867728950e/report.pdf',
    '/tmp/bg.neven.app-Inbox/too-large.pdf',
    '/tmp/picked.HEIC',
    '/Caches/map/tiles.sqlite',
  ].forEach(write);

  await Promise.all([labFiles.erase(), doctorSheets.erase()]);
  expect([...disk]).toEqual(['/Caches/map/tiles.sqlite']);
});
