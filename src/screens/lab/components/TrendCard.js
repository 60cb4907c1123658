import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { layout } from '../../../styles/layout';
import DirectionLine from './DirectionLine';
import MarkerLine from './MarkerLine';

const TrendCard = ({ trend: { latest, direction }, memberId }) => {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      testID="trend"
      onPress={() =>
        navigation.navigate('MarkerTrend', { code: latest.code, memberId })
      }
    >
      <MarkerLine marker={latest} />
      <View style={styles.foot}>
        <Typography kind="detail">{format.date(latest.date)}</Typography>
        <DirectionLine direction={direction} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  foot: { ...layout.wrap, justifyContent: 'space-between' },
});

export default memo(TrendCard);
