export const screens = {
  More: () => require('./MoreScreen').default,
  Disclaimer: () => require('./LegalScreen').default,
  Terms: () => require('./LegalScreen').default,
  Privacy: () => require('./LegalScreen').default,
  Sources: () => require('./SourcesScreen').default,
};
