import { createContext, useContext, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import BareScreen from '../components/BareScreen';
import EmptyState from '../components/EmptyState';
import { showToast } from '../components/ToastHost';
import { followDevice } from '../redux/store';
import { ServicesContext } from '../services/context';
import { colors } from '../styles/colors';
import { openSession } from './openSession';

const EraseContext = createContext(null);

/** Gives the function that deletes all the user's data from the phone, and starts the app afresh. */
export const useEraseEverything = () => useContext(EraseContext);

/** Provides the store and the services. Its children are unmounted while the data is deleted. */
const Session = ({ services, children }) => {
  const { t } = useTranslation();
  const [session, setSession] = useState(() => openSession(services));
  const [status, setStatus] = useState('open');
  useEffect(() => followDevice(session.store, services), [session, services]);

  const erase = async () => {
    setStatus('erasing');
    if (await session.erase()) {
      showToast(t('more.erase.done'));
      setSession(openSession(services));
      setStatus('open');
    } else {
      setStatus('failed');
    }
  };

  if (status === 'open') {
    return (
      <ServicesContext value={session.services}>
        <Provider store={session.store}>
          <EraseContext value={erase}>{children}</EraseContext>
        </Provider>
      </ServicesContext>
    );
  }
  return (
    <BareScreen>
      {status === 'failed' ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('more.erase.failed')}
          text={t('more.erase.failedText')}
          action={{ title: t('common.retry'), icon: 'refresh', onPress: erase }}
        />
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.brand}
          accessible
          accessibilityLabel={t('more.erase.erasing')}
        />
      )}
    </BareScreen>
  );
};

export default Session;
