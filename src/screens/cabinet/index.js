import ReminderKeeper from './ReminderKeeper';
import ReminderListener from './ReminderListener';

export const screens = {
  Cabinet: () => require('./CabinetScreen').default,
  CabinetItem: () => require('./CabinetItemScreen').default,
  Household: () => require('./HouseholdScreen').default,
};

export const listeners = [ReminderListener];
export const keepers = [ReminderKeeper];
