import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { useWeekHours } from '../useWeekHours';

const WeekHours = ({ pharmacy }) => {
  const { t } = useTranslation();
  const days = useWeekHours(pharmacy);
  return (
    <Card testID="week-hours">
      {days.length === 0 && (
        <Typography color={colors.secondary}>
          {t('pharmacies.detail.noHours')}
        </Typography>
      )}
      {days.map(({ name, lines, isToday }) => {
        const look = isToday && { kind: 'strong', color: colors.brandText };
        return (
          <View key={name} accessible style={styles.day}>
            <Typography {...look}>{name}</Typography>
            <Typography {...look} align="right" style={styles.hours}>
              {lines.join('\n')}
            </Typography>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  day: {
    ...layout.wrap,
    alignItems: 'flex-start',
    rowGap: 0,
  },
  hours: { flexGrow: 1 },
});

export default WeekHours;
