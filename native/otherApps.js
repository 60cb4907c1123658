import { Linking, Platform, Share } from 'react-native';
import { dialLink, mapsLink } from '@neven/domain/pharmacies/links';
import { implementOtherApps } from '../src/services/otherApps';

export const createOtherApps = () =>
  implementOtherApps({
    dial: phone => Linking.openURL(dialLink(phone)),
    navigateTo: pharmacy => Linking.openURL(mapsLink(pharmacy, Platform.OS)),
    shareText: message => Share.share({ message }),
  });
