import { Linking, Platform, Share } from 'react-native';
import { pharmacyRecord } from '../test/support/pharmacyRecord';
import { createOtherApps } from './otherApps';

const { dial, navigateTo, shareText } = createOtherApps();
const lastLink = () => Linking.openURL.mock.lastCall[0];

afterEach(() => jest.restoreAllMocks());

test('text goes to the share sheet as it is', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareText('За мама\n• Аналгин');
  expect(share).toHaveBeenCalledWith({ message: 'За мама\n• Аналгин' });
});

describe.each([
  [
    'android',
    'geo:42.6921,23.3201?q=42.6921,23.3201(A%26B%20%232%20mall)',
    'geo:0,0?q=',
  ],
  [
    'ios',
    'https://maps.apple.com/?daddr=42.6921,23.3201',
    'https://maps.apple.com/?daddr=',
  ],
])('on %s', (platform, byPosition, byAddress) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('Call opens the dialer with the number', () => {
    dial('+359 2 010-0100');
    expect(lastLink()).toBe('tel:+35920100100');
  });

  test('Navigate opens the maps app with the coordinates, whatever the name holds', () => {
    navigateTo(pharmacyRecord({ name: 'A&B #2 (mall)' }));
    expect(lastLink()).toBe(byPosition);
  });

  test.each([
    ['бул. Витоша 48', 'бул. Витоша 48, София, България'],
    ['ул. София 1', 'ул. София 1, София, България'],
    ['ГР.СОФИЯ ул. Рила 2', 'ГР.СОФИЯ ул. Рила 2, България'],
    ['', 'Аптека Липа, София, България'],
  ])('an unplaced shop at "%s" goes by its address', (address, destination) => {
    navigateTo(pharmacyRecord({ approximate: true, address }));
    expect(lastLink()).toBe(byAddress + encodeURIComponent(destination));
  });
});
