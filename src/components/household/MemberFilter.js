import { useTranslation } from 'react-i18next';
import ChipRow from '../ChipRow';
import MemberChips from './MemberChips';

/** `filter` comes from `useMemberFilter`. Draws nothing for someone who lives alone. */
const MemberFilter = ({ filter, style }) => {
  const { t } = useTranslation();
  return (
    filter.choices.length > 0 && (
      <ChipRow
        scrolls
        role="radiogroup"
        aria-label={t('household.filter')}
        style={style}
      >
        <MemberChips {...filter} />
      </ChipRow>
    )
  );
};

export default MemberFilter;
