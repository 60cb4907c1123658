export const TABS = [
  {
    name: 'MapTab',
    firstScreen: 'Map',
    titleKey: 'common.tabs.map',
    icon: 'map-marker-outline',
  },
  {
    name: 'MedicinesTab',
    firstScreen: 'MedicineSearch',
    titleKey: 'common.tabs.medicines',
    icon: 'pill',
  },
  {
    name: 'CabinetTab',
    firstScreen: 'Cabinet',
    titleKey: 'common.tabs.cabinet',
    icon: 'medical-bag',
  },
  {
    name: 'LabTab',
    firstScreen: 'Lab',
    titleKey: 'common.tabs.lab',
    icon: 'flask-outline',
  },
  {
    name: 'MoreTab',
    firstScreen: 'More',
    titleKey: 'common.tabs.more',
    icon: 'dots-horizontal',
  },
];
