import { Platform } from 'react-native';
import { describeCrash } from '@neven/domain/records/crashReport';
import { sliceOf } from '../redux/collectionSlice';
import { selectSetting } from '../redux/slices/settingsSlice';
import { settings } from '../storage/collections/basics';
import { APP_VERSION } from '../version';

export const CRASH_REPORTS_SETTING = 'sendsCrashReports';

/** Sends nothing if the user has said so, or if their choice can't be read. Never rejects. */
export const reportCrash =
  error =>
  async (dispatch, getState, { http }) => {
    const isChoiceKnown = await dispatch(sliceOf(settings).load());
    if (
      isChoiceKnown &&
      selectSetting(getState(), CRASH_REPORTS_SETTING) !== false
    ) {
      await http
        .post('/crashes', {
          appVersion: APP_VERSION,
          platform: Platform.OS,
          ...describeCrash(error),
        })
        .catch(() => {});
    }
  };
