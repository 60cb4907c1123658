import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Glyph from '../components/icons/Glyph';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';
import { colors } from '../styles/colors';
import { space, TOUCH_SIZE } from '../styles/layout';
import { TABS } from './tabs';

const TabStrip = ({ state, navigation, insets }) => {
  const { t } = useTranslation();

  const open = (route, isActive) => {
    // The tab's stack hears this, and returns to its first screen if it is already shown.
    const { defaultPrevented } = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isActive && !defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View
      role="tablist"
      style={[styles.strip, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, at) => {
        const isActive = at === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => open(route, isActive)}
            style={styles.tab}
          >
            {isActive && <View style={styles.marker} />}
            <Glyph
              name={TABS[at].icon}
              color={isActive ? colors.brand : colors.secondary}
            />
            <Typography
              kind={isActive ? 'badge' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(TABS[at].titleKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Tabs share the spare width, so that the longest name fits at 320 px.
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: space.s,
  },
  marker: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.brand,
  },
});

export default TabStrip;
