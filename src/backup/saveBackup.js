import { localDayOf } from '@neven/domain/text/dates';
import { BackupProblem, sealBackup } from './backupFile';
import { needsPassphrase, readPersonalData, toSnapshot } from './snapshot';

/** Resolves to whether the user chose a place for the file. */
export const saveBackup =
  passphrase =>
  async (dispatch, getState, { backupFiles }) => {
    const parts = await dispatch(readPersonalData());
    if (needsPassphrase(parts) && !passphrase) {
      throw new BackupProblem('unprotected');
    }
    const text = await sealBackup(toSnapshot(parts), {
      passphrase,
      randomBytes: backupFiles.randomBytes,
    });
    return backupFiles.save(`neven-${localDayOf(Date.now())}.json`, text);
  };
