import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../../components/GlyphButton';
import QuestionDialog from '../../../components/modals/QuestionDialog';

/** A header's bin, which asks first. `subject` is `report` or `marker`. */
const DeleteButton = ({ subject, onConfirm }) => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <GlyphButton
        icon="trash-can-outline"
        label={t(`lab.${subject}.delete`)}
        onPress={() => setIsAsking(true)}
      />
      <QuestionDialog
        isOpen={isAsking}
        title={t(`lab.${subject}.deleteQuestion`)}
        text={t(`lab.${subject}.deleteText`)}
        confirm={{
          title: t('common.delete'),
          look: 'destructive',
          onPress: () => {
            setIsAsking(false);
            onConfirm();
          },
        }}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};

export default DeleteButton;
