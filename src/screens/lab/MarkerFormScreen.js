import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { describeMarker } from '@neven/domain/lab/lookup';
import {
  applyMarkerForm,
  blankMarker,
  markerFormSchema,
} from '@neven/domain/labReports/markerForm';
import { nanoid } from 'nanoid/non-secure';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ActionButton from '../../components/ActionButton';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import FormField from '../../components/form/FormField';
import QuestionDialog from '../../components/modals/QuestionDialog';
import ScreenFrame from '../../components/ScreenFrame';
import SectionTitle from '../../components/SectionTitle';
import { reportingFailure, showToast } from '../../components/ToastHost';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { removeMarker, saveMarker } from '../../redux/slices/labReportsSlice';
import { layout } from '../../styles/layout';
import DeleteButton from './components/DeleteButton';
import LabDisclaimer from './components/LabDisclaimer';
import MarkerNameField from './components/MarkerNameField';
import PageViewer from './components/PageViewer';
import StepBack from './components/StepBack';
import { useMarkerText } from './markerText';
import { useReport } from './useReports';

// Leaves the result in view under the page, on a small phone too.
const PAGE_SHARE = 0.3;

// A decimal pad has no `<` and no minus. A capital would turn g/L into G/L.
const AS_TYPED = {
  autoCapitalize: 'none',
  autoCorrect: false,
  style: layout.fill,
};
const FIGURE = { ...AS_TYPED, keyboardType: 'numbers-and-punctuation' };

/** Route params: `reportId`, and `markerId` unless the marker is new. */
const MarkerFormScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const text = useMarkerText();
  const dispatch = useDispatch();
  const windowHeight = useWindowDimensions().height;
  const report = useReport(params.reportId);
  const [marker] = useState(
    () =>
      report?.markers.find(({ id }) => id === params.markerId) ??
      blankMarker(nanoid(), params.reportId),
  );
  const form = useForm({
    resolver: zodResolver(markerFormSchema(marker.valueText)),
    defaultValues: {
      code: marker.code,
      name: text.name(marker),
      result: text.result(marker),
      unit: marker.unit,
      refLow: text.figure(marker, 'refLow'),
      refHigh: text.figure(marker, 'refHigh'),
    },
  });
  const { control, formState } = form;
  const [code, unit] = useWatch({ control, name: ['code', 'unit'] });
  const usualUnits = unit ? null : describeMarker(code)?.units;
  const { question, allowLeaving } = useLeaveGuard(formState.isDirty);
  const purpose =
    (marker.needsCheck && 'check') || (params.markerId ? 'correct' : 'add');

  const finish = async (thunk, message) => {
    if (await reportingFailure(dispatch(thunk))) {
      showToast(message);
      allowLeaving();
      navigation.goBack();
    }
  };
  const save = form.handleSubmit(values =>
    finish(saveMarker(applyMarkerForm(marker, values)), t('lab.marker.saved')),
  );

  if (!report) {
    return <StepBack />;
  }
  return (
    <ScreenFrame
      scrolls
      title={t(`lab.form.title.${purpose}`)}
      actions={
        params.markerId && (
          <DeleteButton
            subject="marker"
            onConfirm={() =>
              finish(removeMarker(marker), t('lab.marker.deleted'))
            }
          />
        )
      }
      footer={
        <ActionButton
          icon="check"
          title={marker.needsCheck ? t('lab.form.confirm') : t('common.save')}
          isBusy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <PageViewer
        report={report}
        firstPage={marker.page}
        style={{ height: windowHeight * PAGE_SHARE }}
      />
      <MarkerNameField form={form} />
      <View style={styles.pair}>
        <FormField
          control={control}
          name="result"
          label={t('lab.form.result')}
          {...FIGURE}
        />
        <FormField
          control={control}
          name="unit"
          label={t('lab.form.unit')}
          {...AS_TYPED}
        />
      </View>
      {usualUnits?.some(Boolean) && (
        <ChipRow style={styles.units}>
          {usualUnits.filter(Boolean).map(usual => (
            <Chip
              key={usual}
              title={usual}
              onPress={() =>
                form.setValue('unit', usual, { shouldDirty: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <SectionTitle>{t('lab.form.range')}</SectionTitle>
      <View style={styles.pair}>
        {['refLow', 'refHigh'].map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`lab.form.${name}`)}
            {...FIGURE}
          />
        ))}
      </View>
      <LabDisclaimer />
      <QuestionDialog {...question} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  pair: { ...layout.row, alignItems: 'flex-start' },
  units: { justifyContent: 'flex-end' },
});

export default MarkerFormScreen;
