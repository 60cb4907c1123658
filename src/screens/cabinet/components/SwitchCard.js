import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import SwitchRow from '../../../components/form/SwitchRow';
import RowGroup from '../../../components/RowGroup';
import { layout, space } from '../../../styles/layout';

/** A form's switch, with the fields that matter only while it is on. */
const SwitchCard = ({ control, name, children, ...rowProps }) => {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow
        value={field.value}
        onValueChange={field.onChange}
        {...rowProps}
      />
      {field.value && <View style={styles.fields}>{children}</View>}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  fields: { ...layout.stack, paddingVertical: space.m },
});

export default SwitchCard;
