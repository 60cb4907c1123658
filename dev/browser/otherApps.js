import { dialLink, mapsLink } from '@neven/domain/pharmacies/links';
import { implementOtherApps } from '../../src/services/otherApps';
import { showPanel } from './panels';

export const createOtherApps = () =>
  implementOtherApps({
    dial: async phone => showPanel('Dialer', [dialLink(phone)]),
    shareText: async text => showPanel('Shared text', text.split('\n')),
    navigateTo: async pharmacy =>
      showPanel('Maps app', [
        `Android: ${decodeURI(mapsLink(pharmacy, 'android'))}`,
        `iOS: ${decodeURI(mapsLink(pharmacy, 'ios'))}`,
      ]),
  });
