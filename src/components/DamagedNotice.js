import { useTranslation } from 'react-i18next';
import Banner from './Banner';

/** Says how many stored records can't be read. Draws nothing if all can. */
const DamagedNotice = ({ count, text, style }) => {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Banner
        tone="bad"
        icon="database-alert-outline"
        title={t('common.damaged', { count })}
        text={text ?? t('common.damagedText')}
        style={style}
      />
    )
  );
};

export default DamagedNotice;
