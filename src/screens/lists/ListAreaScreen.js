import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import SearchField from '../../components/form/SearchField';
import Pending from '../../components/Pending';
import TownRows from '../../components/pharmacy/TownRows';
import ScreenFrame from '../../components/ScreenFrame';
import SectionTitle from '../../components/SectionTitle';
import { reportingFailure } from '../../components/ToastHost';
import Typography from '../../components/Typography';
import { useTownSearch } from '../../hooks/useTownSearch';
import { changeList } from '../../redux/slices/shoppingListsSlice';
import DistancePicker from './components/DistancePicker';
import { useLists } from './useLists';

/** Chooses the distance or the town that a list is compared in. Route params: `listId`. */
const ListAreaScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const list = useLists().records.find(({ id }) => id === params.listId);
  const [text, setText] = useState('');
  const towns = useTownSearch(text.trim());

  const choose = area => {
    navigation.goBack();
    reportingFailure(dispatch(changeList(params.listId, () => ({ area }))));
  };

  const renderTowns = () =>
    towns.value.length > 0 ? (
      <TownRows towns={towns.value} onChoose={choose} />
    ) : (
      <Typography kind="detail">
        {t(text.trim() ? 'lists.area.noTown' : 'lists.area.townHint')}
      </Typography>
    );

  return (
    <ScreenFrame scrolls title={t('lists.area.title')}>
      {!text && <DistancePicker selected={list?.area} onSelect={choose} />}
      <SectionTitle>{t('lists.area.inTown')}</SectionTitle>
      <SearchField
        label={t('lists.area.town')}
        value={text}
        onChangeText={setText}
      />
      {towns.value ? renderTowns() : <Pending answers={[towns]} count={2} />}
    </ScreenFrame>
  );
};

export default ListAreaScreen;
