import { useEffect, useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsInForeground } from '../api/backend';
import BareScreen from '../components/BareScreen';
import Marigold from '../components/icons/Marigold';
import ProblemState, { STORAGE_PROBLEM } from '../components/ProblemState';
import { useCollection } from '../hooks/useCollection';
import { useSetting } from '../hooks/useSetting';
import i18n, { DEFAULT_LANGUAGE } from '../locales';
import { locate } from '../redux/slices/locationSlice';
import Onboarding from '../screens/onboarding/Onboarding';
import { settings } from '../storage/collections/basics';
import MainTabs from './MainTabs';

/** Reads the settings, then shows the app. */
const Launch = () => {
  const dispatch = useDispatch();
  const { status, retry } = useCollection(settings);
  const [language] = useSetting('language', DEFAULT_LANGUAGE);
  const [isOnboarded, saveIsOnboarded] = useSetting('isOnboarded', false);
  // A phone too full to save that must still be able to find a pharmacy.
  const [isLetIn, setIsLetIn] = useState(false);
  const isInside = isOnboarded || isLetIn;
  const isInForeground = useSelector(selectIsInForeground);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isInside && isInForeground) {
      dispatch(locate({ mayAsk: false }));
    }
  }, [dispatch, isInside, isInForeground]);

  if (status === 'ready') {
    return isInside ? (
      <MainTabs />
    ) : (
      <Onboarding
        onDone={async () => setIsLetIn(!(await saveIsOnboarded(true)))}
      />
    );
  }
  return (
    <BareScreen>
      {status === 'failed' ? (
        <ProblemState problem={STORAGE_PROBLEM} onRetry={retry} />
      ) : (
        <Marigold size={96} />
      )}
    </BareScreen>
  );
};

export default Launch;
