import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../services/context';

/** Opens what a tapped reminder names. */
const ReminderListener = () => {
  const navigation = useNavigation();
  const { reminders } = useServices();

  useEffect(
    () =>
      // Pushed over whatever is open, so that a half-filled form survives.
      reminders.watchTaps(itemIds =>
        navigation.dispatch(
          itemIds.length === 1
            ? StackActions.push('CabinetItem', { itemId: itemIds[0] })
            : StackActions.push('Cabinet', { itemIds }),
        ),
      ),
    [navigation, reminders],
  );

  return null;
};

export default ReminderListener;
