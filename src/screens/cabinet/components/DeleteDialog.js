import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import QuestionDialog from '../../../components/modals/QuestionDialog';
import { reportingFailure, showToast } from '../../../components/ToastHost';
import { deleteItem, saveItem } from '../../../redux/slices/cabinetSlice';

const DeleteDialog = ({ item, title, onDeleted, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const remove = async () => {
    onClose();
    const deleted = await dispatch(deleteItem(item.id));
    showToast(t('cabinet.delete.done', { label: item.label }), {
      action: {
        title: t('cabinet.delete.undo'),
        onPress: () => reportingFailure(dispatch(saveItem(deleted ?? item))),
      },
    });
    onDeleted?.();
  };

  return (
    <QuestionDialog
      isOpen
      title={title}
      text={t('cabinet.delete.text')}
      confirm={{
        title: t('common.delete'),
        look: 'destructive',
        onPress: () => reportingFailure(remove()),
      }}
      onCancel={onClose}
    />
  );
};

export default DeleteDialog;
