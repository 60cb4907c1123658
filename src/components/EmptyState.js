import { StyleSheet, View } from 'react-native';
import { useIsShort } from '../hooks/useIsCramped';
import { space } from '../styles/layout';
import ActionButton from './ActionButton';
import GlyphTile from './icons/GlyphTile';
import Typography from './Typography';

/** `action` holds an ActionButton's props. */
const EmptyState = ({ icon, title, text, action }) => {
  const isShort = useIsShort();
  return (
    <View style={[styles.state, isShort && styles.tight]}>
      {!isShort && <GlyphTile name={icon} size={72} />}
      <Typography kind="heading" role="heading" align="center">
        {title}
      </Typography>
      {text ? (
        <Typography kind="detail" align="center">
          {text}
        </Typography>
      ) : null}
      {action && <ActionButton style={styles.action} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  tight: { padding: space.m },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});

export default EmptyState;
