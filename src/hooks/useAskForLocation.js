import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showToast } from '../components/ToastHost';
import { locate } from '../redux/slices/locationSlice';
import { useServices } from '../services/context';

/** For a tap that needs the position. Resolves to it, or to null after saying what is in the way. */
export const useAskForLocation = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { location } = useServices();

  return async () => {
    const { status, position } = await dispatch(locate({ mayAsk: true }));
    if (!position) {
      showToast(t(`common.location.${status}`), {
        action:
          status === 'refused'
            ? { title: t('common.settings'), onPress: location.openSettings }
            : null,
      });
    }
    return position;
  };
};
