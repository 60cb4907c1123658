import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const TONES = { low: 'bad', normal: 'good', high: 'bad', unknown: 'neutral' };

/** A value that may be misread gets no verdict. */
const FlagBadge = ({ marker: { flag, needsCheck } }) => {
  const { t } = useTranslation();
  return needsCheck ? (
    <Badge tone="caution" title={t('lab.marker.unconfirmed')} />
  ) : (
    <Badge tone={TONES[flag]} title={t(`lab.flag.${flag}`)} />
  );
};

export default FlagBadge;
