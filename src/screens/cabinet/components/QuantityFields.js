import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COUNTED_UNITS, MEASURED_UNITS } from '@neven/domain/records/catalogue';
import { parseDecimal } from '@neven/domain/text/decimal';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FormField from '../../../components/form/FormField';
import Sheet from '../../../components/modals/Sheet';
import { space } from '../../../styles/layout';

const UNITS = [...COUNTED_UNITS, ...MEASURED_UNITS];

const QuantityFields = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'unit' });
  const count = parseDecimal(useWatch({ control, name: 'quantity' })) ?? 0;
  const [isChoosing, setIsChoosing] = useState(false);
  const nameOf = unit => t(`units.${unit}`, { count, defaultValue: unit });

  return (
    <>
      <FormField
        control={control}
        name="quantity"
        label={t('cabinet.form.quantity')}
        inputMode="decimal"
      >
        <View style={styles.unit}>
          <Chip
            icon="chevron-down"
            title={nameOf(field.value)}
            aria-label={`${t('cabinet.form.unit')}: ${nameOf(field.value)}`}
            onPress={() => setIsChoosing(true)}
          />
        </View>
      </FormField>
      <Sheet
        isOpen={isChoosing}
        title={t('cabinet.form.unit')}
        onClose={() => setIsChoosing(false)}
      >
        <ChipRow role="radiogroup">
          {UNITS.map(unit => (
            <Chip
              key={unit}
              role="radio"
              title={nameOf(unit)}
              isSelected={unit === field.value}
              onPress={() => {
                field.onChange(unit);
                setIsChoosing(false);
              }}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({ unit: { paddingRight: space.m } });

export default QuantityFields;
