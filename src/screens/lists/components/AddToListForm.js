import { useState } from 'react';
import {
  findItem,
  hasRoomFor,
  MOST_ITEMS,
  withItem,
} from '@neven/domain/basket/lists';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import Chip from '../../../components/Chip';
import SectionTitle from '../../../components/SectionTitle';
import StoredPending from '../../../components/StoredPending';
import { reportingFailure } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import {
  changeItems,
  createList,
} from '../../../redux/slices/shoppingListsSlice';
import PackPicker from '../../medicines/components/PackPicker';
import { useLists } from '../useLists';
import ListChips from './ListChips';
import ListNameDialog from './ListNameDialog';
import PackCounter from './PackCounter';
import PackLine from './PackLine';

const AddToListForm = ({ product, packs, packId, onAdded }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lists = useLists();
  const [pickedId, setPickedId] = useState(null);
  const [counted, setCounted] = useState(null);
  const [isNaming, setIsNaming] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  if (lists.status !== 'ready') {
    return <StoredPending collection={lists} />;
  }
  if (packs.length === 0) {
    return <Banner title={t('lists.add.noPacks')} />;
  }

  const list = lists.current;
  const given =
    packs.length === 1 ? packs[0] : packs.find(({ id }) => id === packId);
  const pack = given ?? packs.find(({ id }) => id === pickedId);
  const listed = list && findItem(list.items, pack);
  const isFull = Boolean(list) && !hasRoomFor(list.items, pack);
  const item = { product, pack, quantity: counted ?? listed?.quantity ?? 1 };

  const add = async () => {
    setIsSaving(true);
    const saving = list
      ? dispatch(changeItems(list.id, items => withItem(items, item))).then(
          () => list,
        )
      : dispatch(createList(t('lists.firstName'), [item]));
    // It stays busy while the sheet slides away.
    setIsSaving(await reportingFailure(saving.then(onAdded)));
  };

  return (
    <>
      <PackLine product={product} pack={given} />
      {!given && (
        <>
          <SectionTitle>{t('lists.add.pickPack')}</SectionTitle>
          <PackPicker packs={packs} selected={pack} onSelect={setPickedId} />
        </>
      )}
      <PackCounter value={item.quantity} onChange={setCounted} />
      {list && (
        <>
          <SectionTitle>{t('lists.one')}</SectionTitle>
          <ListChips>
            <Chip
              icon="plus"
              title={t('lists.create')}
              onPress={() => setIsNaming(true)}
            />
          </ListChips>
        </>
      )}
      {listed && !isSaving && (
        <Typography kind="detail">
          {t('lists.add.listed', {
            packs: t('lists.packs', { count: listed.quantity }),
          })}
        </Typography>
      )}
      {isFull && <Banner title={t('lists.add.full', { most: MOST_ITEMS })} />}
      <ActionButton
        title={t(listed ? 'common.save' : 'lists.add.confirm')}
        disabled={!pack || isFull}
        isBusy={isSaving}
        onPress={add}
      />
      {isNaming && <ListNameDialog onClose={() => setIsNaming(false)} />}
    </>
  );
};

export default AddToListForm;
