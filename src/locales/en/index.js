export default {
  common: require('./common.json'),
  units: require('./units.json'),
  onboarding: require('./onboarding.json'),
  pharmacies: require('./pharmacies.json'),
  medicines: require('./medicines.json'),
  cabinet: require('./cabinet.json'),
  backup: require('./backup.json'),
  household: require('./household.json'),
  more: require('./more.json'),
  lab: require('./lab.json'),
  subscription: require('./subscription.json'),
  symptoms: require('./symptoms.json'),
};
