import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { createBackupFiles } from './backupFiles';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    writeFile: jest.fn(),
    readFile: async path => `text of ${path}`,
    exists: async () => true,
    unlink: jest.fn(),
  },
}));

const files = createBackupFiles();

test('a cancelled save leaves no copy, and a failed one is an error', async () => {
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await files.save('a.json', '{}')).toBe(false);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/backup');
  saveDocuments.mockResolvedValueOnce([{ error: 'No space' }]);
  await expect(files.save('a.json', '{}')).rejects.toThrow('No space');
});

test('a picked file is read from a copy that is then removed, unless it is huge', async () => {
  pick
    .mockResolvedValueOnce([{ size: 1e9 }])
    .mockResolvedValueOnce([{ size: 9 }]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: 'file:///cache/a%20b' },
  ]);
  expect(await files.pick()).toEqual({ isTooLarge: true });
  expect(await files.pick()).toEqual({ text: 'text of /cache/a b' });
  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith('/cache/a b');
});
