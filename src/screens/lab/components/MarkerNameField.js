import { useMemo } from 'react';
import { listMarkers } from '@neven/domain/lab/lookup';
import { UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { foldText, squeezeSpaces } from '@neven/domain/text/fold';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FormField from '../../../components/form/FormField';

const MOST_SUGGESTIONS = 4;

const fold = text => foldText(squeezeSpaces(text));

/** Markers with a spelling that holds the typed text. The closer to the whole spelling, the earlier. */
const suggest = (markers, typed) =>
  markers
    .map(marker => ({
      marker,
      length: Math.min(
        ...marker.folded
          .filter(spelling => spelling.includes(typed))
          .map(({ length }) => length),
      ),
    }))
    .filter(({ length }) => typed.length > 1 && length < Infinity)
    .sort((a, b) => a.length - b.length)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ marker }) => marker);

/** The name, which also sets the form's `code`: a known marker's when one is named or chosen. */
const MarkerNameField = ({ form: { control, setValue } }) => {
  const { t, i18n } = useTranslation();
  const [code, name] = useWatch({ control, name: ['code', 'name'] });
  const markers = useMemo(
    () =>
      listMarkers(i18n.language).map(marker => ({
        ...marker,
        folded: marker.spellings.map(fold),
      })),
    [i18n.language],
  );
  const isUnknown = code === UNKNOWN_CODE && name !== '';
  const suggestions = isUnknown ? suggest(markers, fold(name)) : [];

  const setName = (
    text,
    marker = markers.find(known => fold(known.name) === fold(text)),
  ) => {
    setValue('code', marker?.code ?? UNKNOWN_CODE, { shouldDirty: true });
    setValue('name', text, { shouldDirty: true, shouldValidate: text !== '' });
  };

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('lab.form.name')}
        hint={isUnknown && t('lab.form.unknownName')}
        autoCorrect={false}
        onChangeText={text => setName(text)}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(marker => (
            <Chip
              key={marker.code}
              title={marker.name}
              onPress={() => setName(marker.name, marker)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

export default MarkerNameField;
