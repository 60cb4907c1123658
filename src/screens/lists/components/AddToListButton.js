import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPacks, getProduct } from '../../../api/medicines';
import ActionButton from '../../../components/ActionButton';
import Sheet from '../../../components/modals/Sheet';
import Pending from '../../../components/Pending';
import { showToast } from '../../../components/ToastHost';
import { useAnswer } from '../../../hooks/useAnswer';
import AddToListForm from './AddToListForm';

/** Adds a pack to a list. Without a `packId` it asks which of the product's. */
const AddToListButton = ({ productId, packId, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const product = useAnswer(getProduct, productId, { skip: !isOpen });
  const packs = useAnswer(getPacks, productId, { skip: !isOpen });

  const confirm = ({ id, name }) => {
    setIsOpen(false);
    showToast(t('lists.add.done', { name }), {
      action: {
        title: t('lists.open'),
        onPress: () =>
          navigation.navigate('ShoppingList', { listId: id }, { pop: true }),
      },
    });
  };

  return (
    <>
      <ActionButton
        look="outlined"
        icon="basket-plus-outline"
        title={t('lists.add.button')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet
        isOpen={isOpen}
        title={t('lists.add.title')}
        onClose={() => setIsOpen(false)}
      >
        {product.value && packs.value ? (
          <AddToListForm
            product={product.value}
            packs={packs.value}
            packId={packId}
            onAdded={confirm}
          />
        ) : (
          <Pending answers={[product, packs]} count={2} />
        )}
      </Sheet>
    </>
  );
};

export default AddToListButton;
