import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import PickerDialog from '../../src/components/modals/PickerDialog';
import { implementDatePicker } from '../../src/services/datePicker';

const Calendar = ({ day, onPick, ...pickerProps }) => (
  <DateTimePicker
    mode="date"
    value={moment(day).toDate()}
    maximumDate={new Date()}
    onValueChange={(event, date) =>
      onPick(moment(date).format(moment.HTML5_FMT.DATE))
    }
    {...pickerProps}
  />
);

// Android's picker is a dialog of its own, and iOS's is a view.
const PastDayPicker = ({ day, ...dialog }) => {
  const { i18n } = useTranslation();
  return Platform.OS === 'android' ? (
    <Calendar day={day} onPick={dialog.onPick} onDismiss={dialog.onCancel} />
  ) : (
    <PickerDialog initialValue={day} {...dialog}>
      {(shown, setShown) => (
        <Calendar
          day={shown}
          onPick={setShown}
          display="spinner"
          themeVariant="light"
          locale={i18n.language}
        />
      )}
    </PickerDialog>
  );
};

export const datePicker = implementDatePicker({ PastDayPicker });
