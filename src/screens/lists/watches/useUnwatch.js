import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { reportingFailure, showToast } from '../../../components/ToastHost';
import { sliceOf } from '../../../redux/collectionSlice';
import { stopWatch } from '../../../redux/slices/watchesSlice';
import { watches } from '../../../storage/collections/lists';

/** Gives a function that ends a watch, with a toast that can bring it back. */
export const useUnwatch = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { save } = sliceOf(watches);
  return async watch => {
    if (await reportingFailure(dispatch(stopWatch(watch.id)))) {
      showToast(t('lists.watch.stopped'), {
        action: {
          title: t('lists.undo'),
          onPress: () => reportingFailure(dispatch(save(watch))),
        },
      });
    }
  };
};
