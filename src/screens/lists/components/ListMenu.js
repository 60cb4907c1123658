import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import GlyphButton from '../../../components/GlyphButton';
import ListRow from '../../../components/ListRow';
import QuestionDialog from '../../../components/modals/QuestionDialog';
import Sheet from '../../../components/modals/Sheet';
import { reportingFailure, showToast } from '../../../components/ToastHost';
import { deleteList } from '../../../redux/slices/shoppingListsSlice';
import { colors } from '../../../styles/colors';
import ListNameDialog from './ListNameDialog';

const ListMenu = ({ list }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);

  const remove = async () => {
    close();
    if (await reportingFailure(dispatch(deleteList(list.id)))) {
      navigation.goBack();
      showToast(t('lists.deleted'));
    }
  };

  return (
    <>
      <GlyphButton
        icon="dots-vertical"
        label={t('lists.menu')}
        onPress={() => setShown('menu')}
      />
      <Sheet
        isOpen={shown === 'menu'}
        title={list.name}
        onClose={() => setShown(open => (open === 'menu' ? null : open))}
      >
        <ListRow
          icon="pencil-outline"
          title={t('lists.rename')}
          onPress={() => setShown('name')}
        />
        <ListRow
          icon="trash-can-outline"
          color={colors.bad}
          title={t('lists.delete')}
          onPress={() => setShown('question')}
        />
      </Sheet>
      {shown === 'name' && <ListNameDialog list={list} onClose={close} />}
      <QuestionDialog
        isOpen={shown === 'question'}
        title={t('lists.deleteQuestion', { name: list.name })}
        text={t('lists.deleteText')}
        confirm={{
          title: t('common.delete'),
          look: 'destructive',
          onPress: remove,
        }}
        onCancel={close}
      />
    </>
  );
};

export default ListMenu;
