import { useTranslation } from 'react-i18next';
import FormField from '../../../components/form/FormField';
import SwitchCard from './SwitchCard';

const OpenedFields = ({ control }) => {
  const { t } = useTranslation();
  return (
    <SwitchCard
      control={control}
      name="opened.isOpened"
      title={t('cabinet.form.opened')}
      text={t('cabinet.form.openedHint')}
    >
      <FormField
        control={control}
        name="opened.on"
        label={t('cabinet.form.openedOn')}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="opened.daysOfUse"
        label={t('cabinet.form.daysOfUse')}
        hint={t('cabinet.form.daysOfUseHint')}
        inputMode="numeric"
      />
    </SwitchCard>
  );
};

export default OpenedFields;
