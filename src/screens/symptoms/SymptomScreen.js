import { useRef } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import Passage from '../../components/Passage';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollPage from '../../components/ScrollPage';
import SectionTitle from '../../components/SectionTitle';
import Typography from '../../components/Typography';
import { symptomPagesIn } from '../../content/symptoms';
import { layout, space } from '../../styles/layout';
import SubstanceGroup from './components/SubstanceGroup';
import WarningSigns from './components/WarningSigns';

/** Route params: `slug`. */
const SymptomScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation();
  const scroller = useRef(null);
  const warningsTop = useRef(0);
  const page = symptomPagesIn(i18n.language).find(
    ({ slug }) => slug === route.params.slug,
  );

  const find = ({ name, atc }) =>
    navigation.push('MedicineSearch', { query: name, otc: true, atc });

  return (
    <ScreenFrame title={page.title}>
      <ScrollPage ref={scroller}>
        <Banner
          icon="stethoscope"
          actionIcon="arrow-down"
          title={t('symptoms.jump')}
          onPress={() => scroller.current.scrollTo({ y: warningsTop.current })}
        />
        <Card style={layout.stack}>
          {page.sections.map(section => (
            <Passage key={section.heading} {...section} />
          ))}
        </Card>
        <SectionTitle>{t('symptoms.otc')}</SectionTitle>
        <Typography kind="detail">{t('symptoms.otcAdvice')}</Typography>
        {page.groups.map(group => (
          <SubstanceGroup key={group.heading} group={group} onFind={find} />
        ))}
        <View
          style={layout.stack}
          onLayout={({ nativeEvent }) => {
            warningsTop.current = nativeEvent.layout.y - space.m;
          }}
        >
          <WarningSigns page={page} />
        </View>
        <Disclaimer />
      </ScrollPage>
    </ScreenFrame>
  );
};

export default SymptomScreen;
