import { useTranslation } from 'react-i18next';
import Chip from '../Chip';
import { EVERYONE } from './useMemberFilter';
import { useMembers } from './useMembers';

const MemberChips = ({ choices, selected, select }) => {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  return choices.map(choice => (
    <Chip
      key={String(choice)}
      role="radio"
      title={choice === EVERYONE ? t('household.everyone') : nameOf(choice)}
      isSelected={choice === selected}
      onPress={() => select(choice)}
    />
  ));
};

export default MemberChips;
