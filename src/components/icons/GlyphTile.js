import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius } from '../../styles/layout';
import Glyph from './Glyph';

const GlyphTile = ({
  name,
  size = 40,
  color = colors.brandText,
  backgroundColor = colors.brandWash,
}) => (
  <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
    <Glyph name={name} size={Math.round(size * 0.56)} color={color} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});

export default GlyphTile;
