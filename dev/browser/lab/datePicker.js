import moment from 'moment';
import PickerDialog from '../../../src/components/modals/PickerDialog';
import { implementDatePicker } from '../../../src/services/datePicker';

const INPUT_STYLE = { font: '16px Lato-Regular', padding: 12 };

const PastDayPicker = ({ day, ...dialog }) => (
  <PickerDialog initialValue={day} {...dialog}>
    {(shown, setShown) => (
      <input
        type="date"
        aria-label={dialog.title}
        defaultValue={day}
        min="1900-01-01"
        max={moment().format(moment.HTML5_FMT.DATE)}
        onChange={({ target }) =>
          setShown(target.validity.valid && target.value)
        }
        style={INPUT_STYLE}
      />
    )}
  </PickerDialog>
);

export const datePicker = implementDatePicker({ PastDayPicker });
