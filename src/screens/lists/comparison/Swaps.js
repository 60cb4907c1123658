import { View } from 'react-native';
import { withSwap } from '@neven/domain/basket/lists';
import { fullAddress } from '@neven/domain/pharmacies/links';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import SectionTitle from '../../../components/SectionTitle';
import { showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import Highlight from '../../medicines/components/Highlight';
import PricedLine from '../../medicines/components/PricedLine';
import Doubts from '../components/Doubts';
import { useChangeItems } from '../useChangeItems';
import { useListText } from '../useListText';
import { useSwaps } from './useSwaps';

const SwapCard = ({ suggestion, onSwap }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useListText();
  const { item, swap, offer, pharmacy, metres, savingMinor } = suggestion;
  return (
    <Card testID={`swap-${swap.kind}`}>
      <Highlight
        icon="swap-horizontal"
        title={t(`lists.swap.${swap.kind}.title`)}
      />
      <PricedLine
        title={text.name(swap)}
        details={[
          text.packs(swap),
          `${pharmacy.name} · ${metres === null ? fullAddress(pharmacy) : format.distance(metres)}`,
        ]}
        price={format.money(offer.priceMinor * swap.quantity)}
      />
      <View style={layout.wrap}>
        <Badge
          tone="good"
          title={t('lists.swap.saving', { saving: format.money(savingMinor) })}
        />
        <Doubts lines={[{ offer }]} />
      </View>
      <Typography kind="detail">
        {t(`lists.swap.${swap.kind}.text`, {
          name: text.name(item),
          packs: text.packs(item),
        })}
      </Typography>
      <ActionButton
        look="outlined"
        title={t('lists.swap.action')}
        onPress={onSwap}
      />
    </Card>
  );
};

const Swaps = ({ list, solution }) => {
  const { t } = useTranslation();
  const change = useChangeItems(list.id);
  const suggestions = useSwaps(list.items, solution);

  const apply = async ({ item, swap }) => {
    if (await change(items => withSwap(items, item.pack.id, swap))) {
      showToast(t('lists.swap.done'), {
        action: {
          title: t('lists.undo'),
          onPress: () => change(() => list.items),
        },
      });
    }
  };

  return (
    suggestions.length > 0 && (
      <>
        <SectionTitle>{t('lists.swap.title')}</SectionTitle>
        {suggestions.map(suggestion => (
          <SwapCard
            key={`${suggestion.item.pack.id} ${suggestion.swap.kind}`}
            suggestion={suggestion}
            onSwap={() => apply(suggestion)}
          />
        ))}
      </>
    )
  );
};

export default Swaps;
