import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { colors } from '../styles/colors';
import { layout, space } from '../styles/layout';
import Glyph from './icons/Glyph';
import Touchable from './Touchable';
import Typography from './Typography';

/** A row of a RowGroup. Its children stand at the end, in place of the chevron. */
const ListRow = ({ icon, title, text, color, children, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  const isCramped = useIsCramped();
  return (
    <Surface style={styles.row} {...props}>
      {icon && !isCramped && (
        <Glyph name={icon} color={color ?? colors.brandText} />
      )}
      <View style={layout.fill}>
        <Typography color={color}>{title}</Typography>
        {text ? <Typography kind="detail">{text}</Typography> : null}
      </View>
      {children ??
        (props.onPress && (
          <Glyph name="chevron-right" color={colors.secondary} />
        ))}
    </Surface>
  );
};

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.m, minHeight: 52, paddingVertical: space.s },
});

export default ListRow;
