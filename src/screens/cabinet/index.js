import ReminderKeeper from './ReminderKeeper';

export const screens = {
  Cabinet: () => require('./CabinetScreen').default,
  CabinetItem: () => require('./CabinetItemScreen').default,
  Household: () => require('./HouseholdScreen').default,
};

export const keepers = [ReminderKeeper];
