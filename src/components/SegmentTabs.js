import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { space, TOUCH_SIZE } from '../styles/layout';
import Touchable from './Touchable';
import Typography from './Typography';

/** `tabs` is a list of `{key, title}`. */
const SegmentTabs = ({ tabs, selected, onSelect }) => (
  <View role="tablist" style={styles.tabs}>
    {tabs.map(({ key, title }) => (
      <Touchable
        key={key}
        role="tab"
        aria-selected={key === selected}
        onPress={() => onSelect(key)}
        style={[styles.tab, key === selected && styles.selected]}
      >
        <Typography
          kind={key === selected ? 'strong' : 'body'}
          color={key === selected ? colors.brandText : colors.secondary}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Typography>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderBottomWidth: 3,
    borderColor: colors.clear,
  },
  selected: { borderColor: colors.brand },
});

export default SegmentTabs;
