import { KEPT_DAYS } from '../retention.js';

const medical = {
  'For information only': [
    'Neven does not diagnose, give doses or replace an examination. Consult a doctor or pharmacist before you start, change or stop a medicine, and read its leaflet.',
    'In an emergency, call 112.',
  ],
  'Lab results are read automatically': [
    'A value may be misread, so compare it with the original. "Low" and "high" only compare a value with the range that your laboratory printed. What it means for you is for your doctor to say.',
  ],
};

const terms = {
  'What Neven is': [
    'Neven finds pharmacies, compares medicine prices, keeps a home cabinet and explains what blood tests measure. It sells no medicines and advertises none. You need no account. By using the app, you accept these terms.',
  ],
  ...medical,
  'Prices, stock and opening hours': [
    'They come from state registers, open data and pharmacies, and may be incomplete or out of date. A price in the app is not an offer to sell: the one in the pharmacy applies. Call before you travel far.',
  ],
  'Your records and reminders': [
    'They are kept on your phone, so we cannot restore them if it is lost. You can save a backup from More. A phone may delay or block a reminder, so always check the date on the pack.',
  ],
  'The subscription': [
    'Only reading new lab reports is paid for. The monthly subscription is bought through the App Store or Google Play, at the price shown before you confirm. The first month is free for those whom the store finds eligible.',
    "It renews each month until you cancel it in the store, at least 24 hours before it renews. Deleting the app or your data does not cancel it. Refunds follow the store's rules and the law. When it ends, you can still read and export your reports.",
  ],
  'Fair use': [
    "Enter only your own e-mail address, and upload another person's results only with their consent or as their parent or guardian. Do not overload the service or get around its limits.",
  ],
  'Liability and disputes': [
    "We take care over the service, but do not promise that it is always available or free of error. Nothing here limits your rights as a consumer, or our liability where the law does not allow that. Yandex's own terms apply to the map (yandex.com/legal/maps_termsofuse).",
    'Bulgarian law applies. You may complain to us or to the Commission for Consumer Protection (kzp.bg). Changed terms are published here with a new date.',
  ],
};

const privacy = {
  'In short': [
    'Neven has no accounts, adverts or cookies, and sends our server no identifier of your device. The only thing that we keep about you as a person is your e-mail address, if you subscribe to the newsletter.',
  ],
  'What stays on your phone': [
    'Your cabinet and its reminders, household members, lab reports with their pages and sheets, shopping lists, price watches, recent searches and settings. We keep no copy. A backup file goes only where you send it.',
    'To price a list or check a watch, the app asks our server for the offers of those packs. To suggest a medicine for the cabinet, it sends the name as you type it. To recognise a scanned pack, it sends the product code, without the serial number or a picture. These requests carry no identifier and are not recorded.',
  ],
  Location: [
    'With your permission, the phone uses your position to work out distances. It is neither stored nor sent to us. Our server gets only a map area rounded to a coarse grid, and does not record it.',
  ],
  'What Yandex sees': [
    "Yandex draws the map. To do so it receives your IP address, the area that you look at, which is often where you are, and technical data about the device, which may include an identifier of Yandex's own. It handles these under its own policy (yandex.com/legal/confidential), also outside the EU, in Russia among other places. We pass it no searches, medicines or results.",
    "Yandex's map runs inside the app, so your location permission covers it too. We never hand it your position, but cannot rule out that it reads it.",
    "Navigate hands the pharmacy's position or address to your phone's maps app.",
  ],
  'Scanning packs': [
    "Codes are read on the phone, and no picture leaves it. On Android this is done by Google's ML Kit. We have blocked its channel for usage statistics, but it may still contact Google with technical data about the device and the app (developers.google.com/ml-kit/terms).",
  ],
  'Searches and your IP address': [
    `We count how often each medicine search term is used in a day, to learn what the catalogue lacks. Only the term, the day and the counts are kept, for ${KEPT_DAYS.searchCounts} days.`,
    'Like any server, ours sees your IP address. It holds it only in memory, to limit abuse, and never writes it to its log or database. Both rest on our legitimate interest in a working, safe service.',
  ],
  'Lab results': [
    'With your explicit consent, the pages that you choose are sent to our server, with whatever is printed on them. It reads them, answers, and keeps neither the pages nor the results. No outside service receives them. You can withdraw your consent in More.',
  ],
  Payment: [
    "Apple or Google takes the payment, and we see neither your name nor your card. To provide the subscription, our server checks the store's receipt with the store, and does not keep it.",
  ],
  'The newsletter': [
    'With your consent, we keep your address, your language and when you confirmed. Our mail provider carries the e-mails. They do not track opening or clicks.',
    `Unsubscribing, from any issue or from More, erases the address at once. An unconfirmed one is erased after ${KEPT_DAYS.unconfirmedAddress} days. So that nobody can flood your inbox, a short checksum of the address is kept for ${KEPT_DAYS.addressFingerprint} days after each confirmation e-mail.`,
  ],
  'Crash reports': [
    `After a crash, the app sends us the kind of error, its place in the code, the app's version and whether it runs on Android or iOS. Nothing that you have entered is in the report. We keep it for ${KEPT_DAYS.crashReports} days. You can turn reports off in More.`,
  ],
  'Your rights': [
    '"Delete all my data" in More removes everything that the app keeps on the phone and, if you choose, your newsletter address. Files that you have saved elsewhere or shared stay there.',
    'You may ask us for access to your data, for its correction, erasure, restriction or transfer, object to its use, and withdraw consent at any time. You may complain to the Commission for Personal Data Protection (cpdp.bg).',
  ],
};

export default {
  disclaimer: { title: 'Medical disclaimer', sections: medical },
  terms: { title: 'Terms of use', sections: terms },
  privacy: { title: 'Privacy', sections: privacy },
  edition: date => `In force from ${date}`,
  contact: ({ name, eik, address, email }) => ({
    'Who is responsible for Neven and your data': [
      `${name}, company number (EIK) ${eik}`,
      address,
      email,
    ],
  }),
};
