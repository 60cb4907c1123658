export const screens = {
  Symptom: () => require('./SymptomScreen').default,
};
