import { useState } from 'react';
import { View } from 'react-native';
import { memberIdsToOffer } from '@neven/domain/household';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import SectionTitle from '../SectionTitle';
import MemberChips from './MemberChips';
import MemberNameDialog from './MemberNameDialog';
import { useMembers } from './useMembers';

/** Chooses whose a record is, and can add a person on the spot. */
const MemberPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { records } = useMembers();
  const [firstValue] = useState(value);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <View>
      <SectionTitle>{t('household.whose')}</SectionTitle>
      <ChipRow role="radiogroup" aria-label={t('household.whose')}>
        <MemberChips
          choices={memberIdsToOffer(records, [firstValue, value])}
          selected={value}
          select={onChange}
        />
        <Chip
          icon="plus"
          title={t('household.add')}
          onPress={() => setIsAdding(true)}
        />
      </ChipRow>
      {isAdding && (
        <MemberNameDialog
          onSaved={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
};

export default MemberPicker;
