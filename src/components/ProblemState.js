import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

const ICONS = {
  offline: 'cloud-off-outline',
  storage: 'database-alert-outline',
};

export const STORAGE_PROBLEM = { kind: 'storage' };

/** An API problem or `STORAGE_PROBLEM`, with what to do about it. */
const ProblemState = ({ problem: { kind, status }, onRetry }) => {
  const { t } = useTranslation();
  const textOf = part =>
    t([
      `common.problem.${status}.${part}`,
      `common.problem.${kind}.${part}`,
      `common.problem.server.${part}`,
    ]);
  return (
    <EmptyState
      icon={ICONS[kind] ?? 'alert-circle-outline'}
      title={textOf('title')}
      text={textOf('text')}
      action={{
        title: t('common.retry'),
        icon: 'refresh',
        onPress: () => onRetry(),
      }}
    />
  );
};

export default ProblemState;
