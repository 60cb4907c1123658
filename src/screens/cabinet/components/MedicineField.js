import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/form/FormField';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useFormat } from '../../../hooks/useFormat';
import { useProductSearch } from '../../../hooks/useProductSearch';
import { draftOf } from '../draftOf';

const MOST_SUGGESTED = 4;

/** Free text, with the catalogue's medicines offered under it. */
const MedicineField = ({ control, fill }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { field } = useController({ control, name: 'label' });
  const hasOwnQuantity = useFormState({ control }).dirtyFields.quantity;
  const productId = useWatch({ control, name: 'productId' });
  const [isNew] = useState(field.value === '');
  const [typed, setTyped] = useState('');
  const search = useProductSearch(typed);
  const suggestions = (!productId && search.isActive && search.value) || [];

  const type = text => {
    field.onChange(text);
    setTyped(text);
    // Under another name it may be another medicine, whose prices these are not.
    fill({ productId: null, substanceKey: null });
  };

  const pick = product =>
    fill(
      draftOf(
        product,
        isNew && !hasOwnQuantity ? product.cheapestPack : null,
        format,
      ),
    );

  return (
    <>
      <FormField
        control={control}
        name="label"
        label={t('cabinet.form.label')}
        hint={
          productId ? t('cabinet.form.linked') : t('cabinet.form.labelHint')
        }
        autoCorrect={false}
        onChangeText={type}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.slice(0, MOST_SUGGESTED).map(product => (
            <ListRow
              key={product.id}
              testID="suggestion"
              title={format.productName(product)}
              text={format.formAndStrength(product)}
              onPress={() => pick(product)}
            />
          ))}
          <ListRow
            icon="pencil-outline"
            title={t('cabinet.form.keepTyped')}
            onPress={() => setTyped('')}
          />
        </RowGroup>
      )}
    </>
  );
};

export default MedicineField;
