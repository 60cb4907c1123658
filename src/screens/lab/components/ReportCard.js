import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useMembers } from '../../../components/household/useMembers';
import Glyph from '../../../components/icons/Glyph';
import GlyphTile from '../../../components/icons/GlyphTile';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { isOutOfRange } from '../markerText';

const badgesOf = ({ status, markers }, t) => {
  if (status !== 'done') {
    return [
      {
        tone: status === 'failed' ? 'bad' : 'neutral',
        title: t(`lab.status.${status}`),
      },
    ];
  }
  const confirmed = markers.filter(({ needsCheck }) => !needsCheck);
  const toCheck = markers.length - confirmed.length;
  const outOfRange = confirmed.filter(isOutOfRange).length;
  return [
    toCheck > 0 && {
      tone: 'caution',
      title: t('lab.report.toCheck', { count: toCheck }),
    },
    outOfRange > 0 && {
      tone: 'bad',
      title: t('lab.report.outOfRange', { count: outOfRange }),
    },
  ].filter(Boolean);
};

const ReportCard = ({ report, showsMember }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const { nameOf } = useMembers();
  const badges = badgesOf(report, t);
  const isDone = report.status === 'done';
  const undatedTitle = isDone
    ? t('lab.report.noDate')
    : t('lab.report.addedOn', { date: format.date(report.createdAt) });

  return (
    <Card
      testID="report"
      onPress={() =>
        navigation.navigate('LabReport', {
          reportId: report.id,
          memberId: report.memberId,
        })
      }
    >
      <View style={[layout.row, layout.stack]}>
        {!isCramped && (
          <GlyphTile
            name={
              report.source === 'pdf'
                ? 'file-document-outline'
                : 'camera-outline'
            }
          />
        )}
        <View style={layout.fill}>
          <Typography kind="strong">
            {report.testDate ? format.date(report.testDate) : undatedTitle}
          </Typography>
          <Typography kind="detail">
            {showsMember && `${nameOf(report.memberId)} · `}
            {isDone
              ? t('lab.report.markerCount', { count: report.markers.length })
              : t('lab.pages.count', { count: report.pageCount })}
          </Typography>
        </View>
        <Glyph name="chevron-right" color={colors.secondary} />
      </View>
      {badges.length > 0 && (
        <View style={layout.wrap}>
          {badges.map(badge => (
            <Badge key={badge.tone} {...badge} />
          ))}
        </View>
      )}
    </Card>
  );
};

export default ReportCard;
