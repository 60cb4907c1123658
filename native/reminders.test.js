import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { createReminders } from './reminders';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const content = {
  title: 'Сироп <5 г.',
  body: 'Срокът изтича.',
  itemIds: ['a'],
};

const scheduleOne = async reminders => {
  await reminders.schedule('one', new Date(5000), content);
  return notifee.createTriggerNotification.mock.lastCall;
};

test('a reminder is an inexact alarm in plain text, and is listed as it was given', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const reminders = createReminders();
  const [notification, trigger] = await scheduleOne(reminders);
  expect(notification.title).toBe('Сироп &lt;5 г.');
  expect(trigger).toMatchObject({
    timestamp: 5000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    { notification, trigger },
  ]);
  expect(await reminders.listPending()).toEqual([{ id: 'one', ...content }]);
});

test('a tap that comes before the app is drawn waits for it', async () => {
  const reminders = createReminders();
  const [notification] = await scheduleOne(reminders);
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  const listener = jest.fn();
  reminders.watchTaps(listener);
  expect(listener.mock.calls).toEqual([[['a']]]);
});

test('permission is asked for only when that is wanted', async () => {
  const reminders = createReminders();
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
  });
  expect(await reminders.isAllowed({ mayAsk: false })).toBe(false);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  expect(await reminders.isAllowed({ mayAsk: true })).toBe(true);
});
