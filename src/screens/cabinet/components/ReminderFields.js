import { LEAD_DAYS } from '@neven/domain/cabinet/item';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import SwitchCard from './SwitchCard';

const ReminderFields = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'leadDays' });
  return (
    <SwitchCard
      control={control}
      name="remind"
      title={t('cabinet.form.remind')}
      text={t('cabinet.form.remindHint')}
    >
      <ChipRow role="radiogroup" aria-label={t('cabinet.form.lead')}>
        {LEAD_DAYS.map(count => (
          <Chip
            key={count}
            role="radio"
            title={t('cabinet.days', { count })}
            isSelected={count === field.value}
            onPress={() => field.onChange(count)}
          />
        ))}
      </ChipRow>
    </SwitchCard>
  );
};

export default ReminderFields;
