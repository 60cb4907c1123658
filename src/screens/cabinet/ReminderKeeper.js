import { useEffect } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsInForeground } from '../../api/backend';
import { useCollection } from '../../hooks/useCollection';
import { reconcileReminders } from '../../redux/slices/cabinetSlice';
import { useServices } from '../../services/context';
import { cabinetItems } from '../../storage/collections/cabinet';
import { useToday } from './useToday';

/** Keeps what is scheduled in line with the cabinet, and opens what a tapped reminder names. */
const ReminderKeeper = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { reminders } = useServices();
  const { records } = useCollection(cabinetItems);
  // Only edits count. Reconciling also rewrites items, and a failing scheduler would set it off for ever.
  const edits = records.map(({ updatedAt }) => updatedAt).join();
  const { language } = useTranslation().i18n;
  const isInForeground = useSelector(selectIsInForeground);
  const today = useToday();
  const zoneOffset = new Date().getTimezoneOffset();

  useEffect(() => {
    if (isInForeground) {
      dispatch(reconcileReminders());
    }
  }, [dispatch, edits, isInForeground, language, today, zoneOffset]);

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

export default ReminderKeeper;
