import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';
import Banner from './Banner';

/** Gives the time of the oldest of `answers` that can't be refreshed. Draws nothing if all are live. */
const OfflineLabel = ({ answers, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const outdated = answers.filter(answer => answer.offlineSince);
  if (outdated.length === 0) {
    return null;
  }
  const time = format.dateTime(
    Math.min(...outdated.map(answer => answer.offlineSince)),
  );
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('common.offlineSince', { time })}
      actionIcon="refresh"
      onPress={() => outdated.forEach(answer => answer.retry())}
      style={style}
    />
  );
};

export default OfflineLabel;
