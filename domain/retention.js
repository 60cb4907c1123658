/** How many days the server keeps each thing. The privacy text quotes these. */
export const KEPT_DAYS = {
  searchCounts: 90,
  crashReports: 30,
  unconfirmedAddress: 2,
  addressFingerprint: 7,
};
