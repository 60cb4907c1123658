import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/form/ChoiceRow';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/modals/Sheet';
import { useSetting } from '../../../hooks/useSetting';
import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../../../locales';

const LanguageRow = () => {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [language, saveLanguage] = useSetting('language', DEFAULT_LANGUAGE);

  const choose = code => {
    setIsChoosing(false);
    saveLanguage(code);
  };

  return (
    <>
      <ListRow
        icon="translate"
        title={t('more.language')}
        text={LANGUAGE_NAMES[language]}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        title={t('more.language')}
        onClose={() => setIsChoosing(false)}
      >
        <View role="radiogroup">
          {Object.entries(LANGUAGE_NAMES).map(([code, name]) => (
            <ChoiceRow
              key={code}
              title={name}
              isSelected={code === language}
              onPress={() => choose(code)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
};

export default LanguageRow;
