import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../form/FormField';
import QuestionDialog from './QuestionDialog';

/** Asks for a `name` that `schema` accepts, and closes once `onSave(name)` has resolved. */
const NameDialog = ({
  title,
  schema,
  initialName = '',
  onSave,
  onClose,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });

  const save = handleSubmit(({ name }) =>
    onSave(name).then(
      () => onClose(),
      // A toast would lie under the dialog.
      () => setError('name', { message: 'common.saveFailed' }),
    ),
  );

  return (
    <QuestionDialog
      isOpen
      title={title}
      confirm={{
        title: t('common.save'),
        isBusy: formState.isSubmitting,
        onPress: save,
      }}
      onCancel={onClose}
    >
      <FormField
        autoFocus
        control={control}
        name="name"
        onSubmitEditing={save}
        {...fieldProps}
      />
    </QuestionDialog>
  );
};

export default NameDialog;
