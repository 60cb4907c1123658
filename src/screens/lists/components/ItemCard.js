import { StyleSheet, View } from 'react-native';
import { withItem, withoutItem } from '@neven/domain/basket/lists';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import GlyphButton from '../../../components/GlyphButton';
import { showToast } from '../../../components/ToastHost';
import Touchable from '../../../components/Touchable';
import { colors } from '../../../styles/colors';
import { layout, TOUCH_SIZE } from '../../../styles/layout';
import { useChangeItems } from '../useChangeItems';
import { useListText } from '../useListText';
import PackCounter from './PackCounter';
import PackLine from './PackLine';

const ItemCard = ({ listId, item }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useChangeItems(listId);
  const name = useListText().name(item);
  const { product, pack } = item;

  const put = quantity =>
    change(items => withItem(items, { ...item, quantity }));
  const remove = async () => {
    if (await change(items => withoutItem(items, pack.id))) {
      showToast(t('lists.removed', { name }), {
        action: { title: t('lists.undo'), onPress: () => put(item.quantity) },
      });
    }
  };

  return (
    <Card testID="list-item">
      <Touchable
        style={styles.name}
        onPress={() =>
          navigation.push('MedicineDetail', {
            productId: product.id,
            packId: pack.id,
          })
        }
      >
        <PackLine product={product} pack={pack} />
      </Touchable>
      <View style={styles.controls}>
        <PackCounter value={item.quantity} onChange={put} />
        <GlyphButton
          icon="trash-can-outline"
          color={colors.secondary}
          label={t('lists.remove', { name })}
          onPress={remove}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { minHeight: TOUCH_SIZE },
  controls: { ...layout.wrap, justifyContent: 'space-between' },
});

export default ItemCard;
