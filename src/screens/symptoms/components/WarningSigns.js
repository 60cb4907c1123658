import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import Passage from '../../../components/Passage';
import { showToast } from '../../../components/ToastHost';
import Typography from '../../../components/Typography';
import { useServices } from '../../../services/context';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';

const EMERGENCY_NUMBER = '112';

const SignList = ({ title, signs, color }) => (
  <>
    <Typography kind="heading" role="heading" aria-level={2} color={color}>
      {title}
    </Typography>
    <View role="list" style={styles.list}>
      {signs.map(sign => (
        <View key={sign} role="listitem" style={styles.sign}>
          <Typography aria-hidden color={color}>
            •
          </Typography>
          <Typography style={layout.fill}>{sign}</Typography>
        </View>
      ))}
    </View>
  </>
);

const WarningSigns = ({ page: { emergency, doctor } }) => {
  const { t } = useTranslation();
  const { otherApps } = useServices();
  const call = () =>
    otherApps
      .dial(EMERGENCY_NUMBER)
      .catch(() => showToast(t('symptoms.callFailed'), { isError: true }));

  return (
    <>
      <Card style={styles.emergency}>
        <SignList
          title={t('symptoms.emergency')}
          signs={emergency}
          color={colors.bad}
        />
        <ActionButton
          look="destructive"
          icon="phone"
          title={t('symptoms.call')}
          onPress={call}
        />
      </Card>
      <Card style={layout.stack}>
        <SignList
          title={t('symptoms.doctor')}
          signs={doctor.signs}
          color={colors.brandText}
        />
        {['babies', 'pregnancy', 'older'].map(people => (
          <Passage
            key={people}
            heading={t(`symptoms.${people}`)}
            body={doctor[people]}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.s },
  sign: { flexDirection: 'row', gap: space.s },
  emergency: {
    ...layout.stack,
    borderColor: colors.badWash,
    backgroundColor: colors.badWash,
  },
});

export default WarningSigns;
