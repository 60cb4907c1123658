import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import PickerDialog from '../../src/components/modals/PickerDialog';
import { implementDatePicker } from '../../src/services/datePicker';

const calendarOf = (day, onPick) => ({
  mode: 'date',
  value: moment(day).toDate(),
  maximumDate: new Date(),
  onValueChange: (event, date) =>
    onPick(moment(date).format(moment.HTML5_FMT.DATE)),
});

// Opened once: the library's component would undo the user's choice whenever the screen is redrawn.
const AndroidDialog = ({ day, onPick, onCancel }) => {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...calendarOf(day, picked => pick(picked)),
      onDismiss: () => cancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [day]);
  return null;
};

// Android's picker is a dialog of its own, and iOS's is a view.
const PastDayPicker = ({ day, ...dialog }) => {
  const { i18n } = useTranslation();
  return Platform.OS === 'android' ? (
    <AndroidDialog day={day} {...dialog} />
  ) : (
    <PickerDialog initialValue={day} {...dialog}>
      {(shown, setShown) => (
        <DateTimePicker
          {...calendarOf(shown, setShown)}
          display="spinner"
          themeVariant="light"
          locale={i18n.language}
        />
      )}
    </PickerDialog>
  );
};

export const datePicker = implementDatePicker({ PastDayPicker });
