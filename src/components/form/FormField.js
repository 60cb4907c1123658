import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

/** A TextField of a react-hook-form form, whose schema's messages are translation keys. */
const FormField = ({ control, name, ...fieldProps }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && t(fieldState.error.message)}
      {...fieldProps}
    />
  );
};

export default FormField;
