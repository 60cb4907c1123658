import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getAbout } from '../../api/about';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import OfflineLabel from '../../components/OfflineLabel';
import Passage from '../../components/Passage';
import ScreenFrame from '../../components/ScreenFrame';
import { useAnswer } from '../../hooks/useAnswer';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../styles/layout';

const SOURCES = [
  'bda',
  'ncpr',
  'prices',
  'pharmacies',
  'settlements',
  'map',
  'design',
];

const SourcesScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const about = useAnswer(getAbout);
  const dates = about.value?.sourceDates ?? {};

  return (
    <ScreenFrame scrolls title={t('more.sources.title')}>
      <OfflineLabel answers={[about]} />
      {about.problem && (
        <Banner
          icon="cloud-off-outline"
          actionIcon="refresh"
          title={t('more.sources.undated')}
          onPress={() => about.retry()}
        />
      )}
      {about.value?.isDemo && (
        <Banner
          title={t('more.sources.demo')}
          text={t('more.sources.demoText')}
        />
      )}
      {SOURCES.map(source => (
        <Card key={source} testID="source">
          <Passage
            heading={t(`more.sources.${source}.title`)}
            body={t(`more.sources.${source}.credit`)}
          />
          {source in dates && (
            <View style={layout.row}>
              <Badge
                title={
                  dates[source]
                    ? t('more.sources.asOf', {
                        date: format.date(dates[source]),
                      })
                    : t('more.sources.unused')
                }
              />
            </View>
          )}
        </Card>
      ))}
      <Disclaimer text={t('more.sources.independent')} />
    </ScreenFrame>
  );
};

export default SourcesScreen;
