import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useServices } from '../../../services/context';
import { LIMITS } from './SourceRows';

/** Why pages were refused, by the phone or the server, and what to do. */
const FailureBanner = ({ code, page }) => {
  const { t } = useTranslation();
  const { pageCamera } = useServices();
  const textOf = part =>
    t([`lab.errors.${code}.${part}`, `lab.errors.other.${part}`], LIMITS);
  return (
    <Banner
      tone="bad"
      icon="alert-circle-outline"
      title={
        page
          ? t('lab.pages.fault', { page, fault: textOf('title') })
          : textOf('title')
      }
      text={textOf('text')}
      onPress={code === 'camera_refused' ? pageCamera.openSettings : undefined}
    />
  );
};

export default FailureBanner;
