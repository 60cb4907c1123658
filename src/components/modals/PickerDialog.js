import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import QuestionDialog from './QuestionDialog';

/** A dialog around `children(value, setValue)`, whose value counts only once it is saved. */
const PickerDialog = ({ initialValue, onPick, children, ...dialogProps }) => {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <QuestionDialog
      isOpen
      confirm={{
        title: t('common.save'),
        disabled: !value,
        onPress: () => onPick(value),
      }}
      {...dialogProps}
    >
      {children(value, setValue)}
    </QuestionDialog>
  );
};

export default PickerDialog;
