import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Glyph from '../../../components/icons/Glyph';
import Typography from '../../../components/Typography';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';

const ICONS = {
  up: 'trending-up',
  down: 'trending-down',
  same: 'trending-neutral',
};

// Grey either way: whether a rise is good is for a doctor to say.
const DirectionLine = ({ direction }) => {
  const { t } = useTranslation();
  return (
    direction && (
      <View style={layout.row}>
        <Glyph name={ICONS[direction]} size={20} color={colors.secondary} />
        <Typography kind="detail" style={layout.shrink}>
          {t(`lab.direction.${direction}`)}
        </Typography>
      </View>
    )
  );
};

export default DirectionLine;
