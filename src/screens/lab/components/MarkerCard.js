import { View } from 'react-native';
import { UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Typography from '../../../components/Typography';
import { layout } from '../../../styles/layout';
import { useMarkerText } from '../markerText';
import MarkerLine from './MarkerLine';

const MarkerCard = ({ report, marker, canEdit }) => {
  const { t } = useTranslation();
  const text = useMarkerText();
  const navigation = useNavigation();

  const action = (title, screen, params) => ({
    title,
    'aria-label': `${title}: ${text.name(marker)}`,
    onPress: () => navigation.navigate(screen, params),
  });
  const opensForm = title =>
    action(title, 'MarkerForm', { reportId: report.id, markerId: marker.id });

  return (
    <Card testID="marker" isHighlighted={marker.needsCheck}>
      <MarkerLine marker={marker} />
      {marker.needsCheck ? (
        canEdit && (
          <ActionButton
            look="outlined"
            icon="file-compare"
            {...opensForm(t('lab.marker.check'))}
          />
        )
      ) : (
        <>
          <Typography kind="detail">
            {text.explanation(marker) || t('lab.marker.unexplained')}
          </Typography>
          <View style={layout.wrap}>
            {report.testDate && marker.code !== UNKNOWN_CODE && (
              <Chip
                icon="chart-line"
                {...action(t('lab.marker.trend'), 'MarkerTrend', {
                  code: marker.code,
                  memberId: report.memberId,
                })}
              />
            )}
            {canEdit && (
              <Chip
                icon="pencil-outline"
                {...opensForm(t('lab.marker.correct'))}
              />
            )}
            {marker.editedByUser && (
              <Badge
                title={
                  marker.page
                    ? t('lab.marker.corrected')
                    : t('lab.marker.added')
                }
              />
            )}
          </View>
        </>
      )}
    </Card>
  );
};

export default MarkerCard;
