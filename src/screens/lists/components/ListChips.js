import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { chooseList } from '../../../redux/slices/shoppingListsSlice';
import { useLists } from '../useLists';

/** Chooses the current list. Its children come after the chips. */
const ListChips = ({ children }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { records, current } = useLists();
  return (
    <ChipRow role="radiogroup" aria-label={t('lists.one')}>
      {records.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          title={name}
          isSelected={id === current.id}
          onPress={() => dispatch(chooseList(id))}
        />
      ))}
      {children}
    </ChipRow>
  );
};

export default ListChips;
