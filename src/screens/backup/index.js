export const screens = {
  Backup: () => require('./BackupScreen').default,
  Restore: () => require('./RestoreScreen').default,
};
