import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsInForeground } from '../api/backend';
import Marigold from '../components/icons/Marigold';
import ProblemState, { STORAGE_PROBLEM } from '../components/ProblemState';
import { useCollection } from '../hooks/useCollection';
import { useSetting } from '../hooks/useSetting';
import i18n, { DEFAULT_LANGUAGE } from '../locales';
import { locate } from '../redux/slices/locationSlice';
import { settings } from '../storage/collections/basics';
import { colors } from '../styles/colors';
import MainTabs from './MainTabs';

/** Reads the settings, then shows the app. */
const Launch = () => {
  const dispatch = useDispatch();
  const { status, retry } = useCollection(settings);
  const [language] = useSetting('language', DEFAULT_LANGUAGE);
  const isInForeground = useSelector(selectIsInForeground);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isInForeground) {
      dispatch(locate({ mayAsk: false }));
    }
  }, [dispatch, isInForeground]);

  if (status === 'ready') {
    return <MainTabs />;
  }
  return (
    <View style={styles.ground}>
      {status === 'failed' ? (
        <ProblemState problem={STORAGE_PROBLEM} onRetry={retry} />
      ) : (
        <Marigold size={96} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});

export default Launch;
