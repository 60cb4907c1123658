import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Glyph from '../../components/icons/Glyph';
import GlyphTile from '../../components/icons/GlyphTile';
import Marigold from '../../components/icons/Marigold';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Typography from '../../components/Typography';
import { useIsCramped, useIsShort } from '../../hooks/useIsCramped';
import { useSetting } from '../../hooks/useSetting';
import { DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../../locales';
import { locate } from '../../redux/slices/locationSlice';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import OnboardingPage from './components/OnboardingPage';

const LOCATION_POINTS = {
  nearest: 'navigation-variant-outline',
  private: 'shield-lock-outline',
  optional: 'city-variant-outline',
};

/** The disclaimer, then the request for location. */
const Onboarding = ({ onDone }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [hasAccepted, setHasAccepted] = useState(false);
  const [language, saveLanguage] = useSetting('language', DEFAULT_LANGUAGE);
  const otherLanguage = language === 'bg' ? 'en' : 'bg';
  const isCramped = useIsCramped();
  const pictureSize = useIsShort() ? 64 : 136;

  // The map opens at once, since a position can take many seconds.
  const askAndFinish = () => {
    dispatch(locate({ mayAsk: true }));
    onDone();
  };

  // Apple allows a page before its permission dialog only one button, which must lead to the dialog.
  return hasAccepted ? (
    <OnboardingPage
      key="location"
      picture={
        <GlyphTile
          name="map-marker-radius-outline"
          size={pictureSize}
          backgroundColor={colors.surface}
        />
      }
      title={t('onboarding.location.title')}
      text={t('onboarding.location.text')}
      action={{
        title: t('onboarding.location.continue'),
        onPress: askAndFinish,
      }}
    >
      <RowGroup>
        {Object.entries(LOCATION_POINTS).map(([point, icon]) => (
          <ListRow
            key={point}
            icon={icon}
            title={t(`onboarding.location.${point}`)}
            text={t(`onboarding.location.${point}Text`)}
          />
        ))}
      </RowGroup>
    </OnboardingPage>
  ) : (
    <OnboardingPage
      corner={
        <Chip
          icon="translate"
          title={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => saveLanguage(otherLanguage)}
        />
      }
      picture={<Marigold size={pictureSize} />}
      title={t('onboarding.name')}
      // Large text would push the disclaimer out of sight.
      text={!isCramped && t('onboarding.promise')}
      action={{
        title: t('onboarding.disclaimer.accept'),
        onPress: () => setHasAccepted(true),
      }}
    >
      <Card>
        <View style={layout.row}>
          <Glyph name="information-outline" color={colors.brandText} />
          <Typography kind="strong" style={layout.fill}>
            {t('onboarding.disclaimer.title')}
          </Typography>
        </View>
        <Typography>{t('common.disclaimer')}</Typography>
        <Typography kind="detail">
          {t('onboarding.disclaimer.emergency')}
        </Typography>
      </Card>
    </OnboardingPage>
  );
};

export default Onboarding;
