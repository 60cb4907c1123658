import { StyleSheet, View } from 'react-native';
import { parseMonth, writeDate } from '@neven/domain/text/dates';
import { useIsFocused } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsInForeground } from '../../../api/backend';
import ActionButton from '../../../components/ActionButton';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Typography from '../../../components/Typography';
import { useServices } from '../../../services/context';
import { colors } from '../../../styles/colors';
import { radius } from '../../../styles/layout';

const TONES = { scanning: 'neutral', searching: 'neutral', found: 'good' };

/** `scan` comes from `usePackScan`. */
const ScanPanel = ({
  scan: { status, setStatus, read, possibleExpiries },
  control,
  fill,
}) => {
  const { t } = useTranslation();
  const { Viewfinder, openSettings } = useServices().scanner;
  const isFocused = useIsFocused();
  const isInForeground = useSelector(selectIsInForeground);
  const chosen = parseMonth(useWatch({ control, name: 'expiry' }));
  const isScanning = status === 'scanning' || status === 'unreadable';

  return (
    <>
      {isScanning && (
        <View style={styles.viewfinder}>
          <Viewfinder
            isActive={isFocused && isInForeground}
            onCode={read}
            onProblem={setStatus}
          />
        </View>
      )}
      {status !== 'idle' && (
        <Banner
          tone={TONES[status]}
          icon="data-matrix-scan"
          title={t(`cabinet.scan.status.${status}`)}
          onPress={status === 'refused' ? openSettings : undefined}
        />
      )}
      <ActionButton
        look="outlined"
        icon={isScanning ? 'close' : 'data-matrix-scan'}
        title={isScanning ? t('cabinet.scan.stop') : t('cabinet.scan.start')}
        onPress={() => setStatus(isScanning ? 'idle' : 'scanning')}
      />
      {possibleExpiries.length > 0 && (
        <Card isHighlighted>
          <Typography kind="strong">{t('cabinet.scan.which')}</Typography>
          <Typography kind="detail">{t('cabinet.scan.whichText')}</Typography>
          <ChipRow role="radiogroup" aria-label={t('cabinet.scan.which')}>
            {possibleExpiries.map(expiry => (
              <Chip
                key={expiry}
                role="radio"
                title={writeDate(expiry)}
                isSelected={expiry === chosen}
                onPress={() => fill({ expiry })}
              />
            ))}
          </ChipRow>
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});

export default ScanPanel;
