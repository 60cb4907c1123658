import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Glyph from '../../../components/icons/Glyph';
import Typography from '../../../components/Typography';
import { colors } from '../../../styles/colors';
import { radius, space } from '../../../styles/layout';
import { NAME_WIDTH } from './layOutMarkers';

// The icon differs as well as the colour, for those who can't tell colours apart.
const PINS = {
  open: { icon: 'plus-thick', fill: colors.leaf, ink: colors.surface },
  closed: {
    icon: 'clock-outline',
    fill: colors.secondary,
    ink: colors.surface,
  },
  unknown: { icon: 'help', fill: colors.border, ink: colors.text },
};

const Disc = ({ size, fill, children }) => (
  <View
    style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}
  >
    {children}
  </View>
);

const Lettering = props => (
  <Typography
    kind="label"
    numberOfLines={1}
    allowFontScaling={false}
    {...props}
  />
);

const MarkerFace = ({ kind, name, count, state, isFeatured }) => {
  if (kind === 'town') {
    return <Lettering style={styles.name}>{name}</Lettering>;
  }
  if (kind === 'user') {
    return (
      <View style={styles.halo}>
        <Disc size={18} fill={colors.position} />
      </View>
    );
  }
  if (kind === 'cluster') {
    return (
      <Disc size={30 + String(count).length * 4} fill={colors.brand}>
        <Lettering>{count}</Lettering>
      </Disc>
    );
  }
  const { icon, fill, ink } = PINS[state];
  const size = isFeatured ? 44 : 30;
  return (
    <View style={name ? styles.named : null}>
      <Disc size={size} fill={fill}>
        <Glyph name={icon} size={size * 0.55} color={ink} />
      </Disc>
      {name ? (
        <Lettering kind="badge" style={styles.name}>
          {name}
        </Lettering>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  halo: {
    padding: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.positionHalo,
  },
  // The padding balances the name, so that the disc stays centred on its point.
  named: { alignItems: 'center', maxWidth: NAME_WIDTH, paddingTop: 17 },
  name: {
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.veil,
  },
});

export default memo(MarkerFace);
