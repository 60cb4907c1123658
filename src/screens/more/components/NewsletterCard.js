import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import GlyphTile from '../../../components/icons/GlyphTile';
import ProblemState, {
  STORAGE_PROBLEM,
} from '../../../components/ProblemState';
import Typography from '../../../components/Typography';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { layout } from '../../../styles/layout';
import { useSubscription } from '../useSubscription';
import SubscribeForm from './SubscribeForm';
import SubscriptionStatus from './SubscriptionStatus';

const TONES = { pending: 'caution', subscribed: 'good' };

const NewsletterCard = () => {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { status, retry, subscription, isActive } = useSubscription();
  return (
    <Card testID="newsletter" style={layout.stack}>
      <View style={[layout.row, layout.stack]}>
        {!isCramped && <GlyphTile name="email-outline" />}
        <View style={[layout.fill, layout.wrap]}>
          <Typography kind="strong" role="heading" aria-level={2}>
            {t('more.newsletter.title')}
          </Typography>
          {subscription && (
            <Badge
              tone={TONES[subscription.status]}
              title={t(`more.newsletter.${subscription.status}.badge`)}
            />
          )}
        </View>
      </View>
      {status === 'failed' && (
        <ProblemState problem={STORAGE_PROBLEM} onRetry={retry} />
      )}
      {status === 'ready' &&
        (isActive ? (
          <SubscriptionStatus subscription={subscription} />
        ) : (
          <SubscribeForm />
        ))}
    </Card>
  );
};

export default NewsletterCard;
