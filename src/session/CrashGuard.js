import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { reportCrash } from '../api/crashReports';
import BareScreen from '../components/BareScreen';
import EmptyState from '../components/EmptyState';
import { useServices } from '../services/context';

const RecoveryScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon="lifebuoy"
        title={t('more.crash.title')}
        text={t('more.crash.text')}
        action={{
          title: t('more.crash.restart'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </BareScreen>
  );
};

// A boundary hears only of errors in drawing, not of those in a tap or a timer.
const UncaughtErrors = () => {
  const { crashes } = useServices();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => crashes.watch(showBoundary), [crashes, showBoundary]);
  return null;
};

/** Shows a way back in place of an app that has crashed, and reports the crash. */
const CrashGuard = ({ children }) => {
  const dispatch = useDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={error => dispatch(reportCrash(error))}
    >
      <UncaughtErrors />
      {children}
    </ErrorBoundary>
  );
};

export default CrashGuard;
