import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Marigold from '../../components/icons/Marigold';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/ScreenFrame';
import SectionTitle from '../../components/SectionTitle';
import Typography from '../../components/Typography';
import { space } from '../../styles/layout';
import { APP_VERSION } from '../../version';
import SubscriptionRows from '../lab/subscription/SubscriptionRows';
import CrashReportsRow from './components/CrashReportsRow';
import EraseRow from './components/EraseRow';
import LanguageRow from './components/LanguageRow';
import NewsletterCard from './components/NewsletterCard';

const PAGES = [
  { name: 'Disclaimer', icon: 'stethoscope', titleKey: 'more.disclaimer' },
  { name: 'Terms', icon: 'file-document-outline', titleKey: 'more.terms' },
  { name: 'Privacy', icon: 'shield-lock-outline', titleKey: 'more.privacy' },
  { name: 'Sources', icon: 'database-outline', titleKey: 'more.sources.title' },
];

const MoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <ScreenFrame scrolls title={t('common.tabs.more')}>
      <NewsletterCard />
      <RowGroup>
        <LanguageRow />
      </RowGroup>
      <SubscriptionRows />
      <SectionTitle>{t('more.sections.data')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="account-group-outline"
          title={t('household.title')}
          onPress={() => navigation.push('Household')}
        />
        <ListRow
          icon="content-save-outline"
          title={t('backup.title')}
          text={t('backup.rowText')}
          onPress={() => navigation.push('Backup')}
        />
        <ListRow
          icon="backup-restore"
          title={t('backup.restoreTitle')}
          onPress={() => navigation.push('Restore')}
        />
        <CrashReportsRow />
        <EraseRow />
      </RowGroup>
      <SectionTitle>{t('more.sections.about')}</SectionTitle>
      <RowGroup>
        {PAGES.map(({ name, icon, titleKey }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.push(name)}
          />
        ))}
      </RowGroup>
      <View style={styles.signature}>
        <Marigold />
        <Typography kind="caption">
          {t('more.version', { version: APP_VERSION })}
        </Typography>
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  signature: { alignItems: 'center', gap: space.s, paddingVertical: space.m },
});

export default MoreScreen;
