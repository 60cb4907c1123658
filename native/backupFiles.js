import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {
  implementBackupFiles,
  LARGEST_BACKUP_BYTES,
} from '../src/services/backupFiles';
import { pathOf, removePath } from './lab/folders';

const unlessCancelled = error => {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
};

export const createBackupFiles = () => {
  const { fs } = BlobUtil;
  const folder = `${fs.dirs.CacheDir}/backup`;
  const erase = () => removePath(folder);

  return implementBackupFiles({
    save: async (fileName, text) => {
      const path = `${folder}/${fileName}`;
      try {
        await fs.writeFile(path, text, 'utf8');
        const [saved] = await saveDocuments({
          sourceUris: [encodeURI(`file://${path}`)],
          fileName,
          mimeType: 'application/json',
          copy: true,
        }).catch(unlessCancelled);
        if (saved?.error) {
          throw new Error(saved.error);
        }
        return Boolean(saved);
      } finally {
        await erase();
      }
    },
    pick: async () => {
      // Any type: mail and chat apps often relabel a JSON file.
      const [file] = await pick().catch(unlessCancelled);
      if (!file || file.size > LARGEST_BACKUP_BYTES) {
        return file ? { isTooLarge: true } : null;
      }
      const [copy] = await keepLocalCopy({
        files: [{ uri: file.uri, fileName: 'backup.json' }],
        destination: 'cachesDirectory',
      });
      if (copy.status !== 'success') {
        throw new Error(copy.copyError);
      }
      const path = pathOf(copy.localUri);
      return {
        text: await fs.readFile(path, 'utf8').finally(() => fs.unlink(path)),
      };
    },
    randomBytes: async count => randomBytes(count),
    erase,
  });
};
