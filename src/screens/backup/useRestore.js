import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  BackupProblem,
  checkBackup,
  openBackup,
} from '../../backup/backupFile';
import { fromSnapshot, previewRestore } from '../../backup/snapshot';
import { useServices } from '../../services/context';

/** Reads a backup without changing anything: `choose` a file, `unlock` it if it is `locked`, and get a `preview`. */
export const useRestore = () => {
  const dispatch = useDispatch();
  const { backupFiles } = useServices();
  const [state, setState] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  const advance = async step => {
    setIsBusy(true);
    setState(
      await step().catch(({ kind = 'unreadable' }) => ({
        problem: kind,
        locked: kind === 'passphrase' ? state.locked : null,
      })),
    );
    setIsBusy(false);
  };

  const open = async (file, passphrase) => {
    const { createdAt, parts } = fromSnapshot(
      await openBackup(file, passphrase),
    );
    return {
      preview: { createdAt, parts: await dispatch(previewRestore(parts)) },
    };
  };

  const pick = async () => {
    const picked = await backupFiles.pick();
    if (!picked) {
      return state;
    }
    if (picked.isTooLarge) {
      throw new BackupProblem('tooLarge');
    }
    const file = checkBackup(picked.text);
    return file.encryption ? { locked: file } : open(file);
  };

  return {
    ...state,
    isBusy,
    choose: () => advance(pick),
    unlock: passphrase => advance(() => open(state.locked, passphrase)),
  };
};
