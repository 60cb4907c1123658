import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import once from 'lodash/once';
import i18n from '../src/locales';
import { implementReminders } from '../src/services/reminders';

const CHANNEL_ID = 'expiry';

const contentOf = notification => JSON.parse(notification.data.content);

// Android draws a notification's text as HTML, and a medicine's name is the user's own.
const asText = text => (Platform.OS === 'android' ? escapeHtml(text) : text);

export const createReminders = () => {
  let listener = null;
  let unheardTap = null;
  const reportTap = notification => {
    unheardTap = listener ? null : notification;
    listener?.(contentOf(notification).itemIds);
  };
  const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  };
  const reportLaunchTap = once(async () => {
    const launch = await notifee.getInitialNotification();
    if (launch) {
      reportTap(launch.notification);
    }
  });
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return implementReminders({
    schedule: async (id, date, content) => {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('cabinet.reminder.channel'),
      });
      await notifee.createTriggerNotification(
        {
          id,
          title: asText(content.title),
          body: asText(content.body),
          data: { content: JSON.stringify(content) },
          android: {
            channelId: CHANNEL_ID,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: date.getTime(),
          // Inexact, so it needs no permission. Notifee sets it again after a reboot.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    erase: () => notifee.cancelAllNotifications(),
    listPending: async () =>
      (await notifee.getTriggerNotifications()).map(({ notification }) => ({
        id: notification.id,
        ...contentOf(notification),
      })),
    isAllowed: async ({ mayAsk }) => {
      const { authorizationStatus } = await (mayAsk
        ? notifee.requestPermission()
        : notifee.getNotificationSettings());
      return (
        authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL_ID))
      );
    },
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    watchTaps: next => {
      listener = next;
      if (unheardTap) {
        reportTap(unheardTap);
      } else if (Platform.OS === 'android') {
        reportLaunchTap();
      }
      return () => {
        listener = null;
      };
    },
  });
};
