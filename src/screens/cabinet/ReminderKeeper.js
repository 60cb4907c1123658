import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsInForeground } from '../../api/backend';
import { useCollection } from '../../hooks/useCollection';
import { reconcileReminders } from '../../redux/slices/cabinetSlice';
import { cabinetItems } from '../../storage/collections/cabinet';
import { useToday } from './useToday';

/** Keeps what is scheduled in line with the cabinet. */
const ReminderKeeper = () => {
  const dispatch = useDispatch();
  const { records, status } = useCollection(cabinetItems);
  // Only edits count. Reconciling also rewrites items, and a failing scheduler would set it off for ever.
  const edits = records.map(({ updatedAt }) => updatedAt).join();
  const { language } = useTranslation().i18n;
  const isInForeground = useSelector(selectIsInForeground);
  const today = useToday();
  const zoneOffset = new Date().getTimezoneOffset();

  useEffect(() => {
    if (isInForeground && status !== 'unread') {
      dispatch(reconcileReminders());
    }
  }, [dispatch, status, edits, isInForeground, language, today, zoneOffset]);

  return null;
};

export default ReminderKeeper;
