import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/form/FormField';
import GlyphButton from '../../components/GlyphButton';

const PassphraseField = props => {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormField
      secureTextEntry={isHidden}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    >
      <GlyphButton
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        label={isHidden ? t('backup.show') : t('backup.hide')}
        onPress={() => setIsHidden(!isHidden)}
      />
    </FormField>
  );
};

export default PassphraseField;
