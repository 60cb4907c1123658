import { listFormSchema } from '@neven/domain/basket/lists';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import NameDialog from '../../../components/modals/NameDialog';
import {
  changeList,
  createList,
} from '../../../redux/slices/shoppingListsSlice';
import { useLists } from '../useLists';

/** Renames `list`, or makes a new one when there is none, which `onCreated` gets. */
const ListNameDialog = ({ list, onCreated, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const others = useLists().records.filter(({ id }) => id !== list?.id);
  return (
    <NameDialog
      title={t(list ? 'lists.rename' : 'lists.create')}
      label={t('lists.name')}
      hint={t('lists.nameHint')}
      schema={listFormSchema(others.map(({ name }) => name))}
      initialName={list?.name}
      onSave={name =>
        list
          ? dispatch(changeList(list.id, () => ({ name })))
          : dispatch(createList(name)).then(onCreated)
      }
      onClose={onClose}
    />
  );
};

export default ListNameDialog;
