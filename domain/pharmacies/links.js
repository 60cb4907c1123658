import { wordsOf } from '../text/fold.js';

const namesTown = (address, city) => {
  const town = wordsOf(city).join(' ');
  // The name alone won't do: Plovdiv has a street called Plovdiv.
  return address.split(',').some(part => {
    const words = wordsOf(part).join(' ');
    return (
      words === town ||
      ['гр', 'град', 'с', 'село'].some(kind =>
        ` ${words} `.includes(` ${kind} ${town} `),
      )
    );
  });
};

/** The address with its town, which some sources have already put in it. */
export const fullAddress = ({ address, city }) =>
  address && namesTown(address, city)
    ? address
    : [address, city].filter(Boolean).join(', ');

export const dialLink = phone => `tel:${phone.replace(/[^+\d]/g, '')}`;

// Brackets end a label in a geo: link, and encodeURIComponent leaves them alone.
const encode = text => encodeURIComponent(text.replace(/[()]/g, ''));

/** For the maps app of `ios` or `android`. A shop known only by its settlement goes by its address, or else its name. */
export const mapsLink = (pharmacy, platform) => {
  const { lat, lng, name, approximate } = pharmacy;
  const place = approximate
    ? encode(
        `${fullAddress({ ...pharmacy, address: pharmacy.address || name })}, България`,
      )
    : `${lat},${lng}`;
  if (platform === 'ios') {
    return `https://maps.apple.com/?daddr=${place}`;
  }
  return approximate
    ? `geo:0,0?q=${place}`
    : `geo:${place}?q=${place}(${encode(name)})`;
};
