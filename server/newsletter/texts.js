import { KEPT_DAYS } from '@neven/domain/retention';

const percentIn = (language, percent) =>
  new Intl.NumberFormat(language, {
    style: 'percent',
    minimumFractionDigits: 1,
    signDisplay: 'exceptZero',
  }).format(percent / 100);

const bg = {
  refusals: {
    bad_email: 'Този имейл адрес не е валиден. Проверете го и опитайте отново.',
    rate_limited: 'Получихме твърде много заявки. Опитайте отново след час.',
    bad_request: 'Заявката не е валидна.',
  },
  confirmation: {
    subject: 'Потвърдете абонамента си за бюлетина на Невен',
    text: 'Този адрес беше въведен в приложението Невен за седмичния ни бюлетин.',
    action: 'Потвърди абонамента',
    footer: `Ако не сте били вие, не правете нищо. Заявката се изтрива след ${KEPT_DAYS.unconfirmedAddress} дни.`,
  },
  issue: {
    subject: date => `Седмицата в аптеките, ${date}`,
    added: 'Нови аптеки на картата',
    roundTheClock: 'Нови денонощни аптеки',
    others: count => `и още ${count} в приложението`,
    prices: 'Как се движат цените',
    priceLines: ({ compared, cheaper, dearer, percent }) => [
      `Опаковки, чиято обичайна цена сравнихме с миналата седмица: ${compared}`,
      `Поевтинели: ${cheaper}`,
      `Поскъпнали: ${dearer}`,
      `Средна промяна: ${percentIn('bg', percent)}`,
    ],
    footer:
      'Получавате това писмо, защото се абонирахте в приложението Невен. Информацията е справочна и не е реклама или медицински съвет.',
    unsubscribe: 'Отписване',
  },
  pages: {
    confirm: {
      title: 'Абонамент за бюлетина',
      text: 'Остава една стъпка. Натиснете бутона, за да получавате седмичния бюлетин на Невен.',
      action: 'Потвърждавам',
    },
    subscribed: {
      title: 'Абонирани сте',
      text: 'Бюлетинът излиза в четвъртък. Във всяко писмо има връзка за отписване.',
    },
    unsubscribe: {
      title: 'Отписване от бюлетина',
      text: 'Ще спрем писмата и ще изтрием адреса ви.',
      action: 'Отпиши ме',
    },
    unsubscribed: {
      title: 'Отписани сте',
      text: 'Адресът ви е изтрит и няма да получавате повече писма.',
    },
    expired: {
      title: 'Връзката вече не важи',
      text: 'Абонирайте се отново от „Още“ в приложението.',
    },
    broken: {
      title: 'Връзката е непълна',
      text: 'Отворете я направо от писмото или я копирайте цялата.',
    },
  },
};

const en = {
  refusals: {
    bad_email: 'That e-mail address is not valid. Check it and try again.',
    rate_limited: 'We have had too many requests. Try again in an hour.',
    bad_request: 'The request is not valid.',
  },
  confirmation: {
    subject: 'Confirm your subscription to the Neven newsletter',
    text: 'This address was entered in the Neven app for our weekly newsletter.',
    action: 'Confirm the subscription',
    footer: `If that was not you, do nothing. The request is erased after ${KEPT_DAYS.unconfirmedAddress} days.`,
  },
  issue: {
    subject: date => `The week in pharmacies, ${date}`,
    added: 'New pharmacies on the map',
    roundTheClock: 'Newly open round the clock',
    others: count => `and ${count} more in the app`,
    prices: 'How prices moved',
    priceLines: ({ compared, cheaper, dearer, percent }) => [
      `Packs whose typical price we compared with last week: ${compared}`,
      `Cheaper: ${cheaper}`,
      `Dearer: ${dearer}`,
      `Average change: ${percentIn('en', percent)}`,
    ],
    footer:
      'You get this e-mail because you subscribed in the Neven app. It is for information only, and is neither advertising nor medical advice.',
    unsubscribe: 'Unsubscribe',
  },
  pages: {
    confirm: {
      title: 'Subscribe to the newsletter',
      text: 'One step is left. Press the button to get the weekly Neven newsletter.',
      action: 'Confirm',
    },
    subscribed: {
      title: 'You are subscribed',
      text: 'The newsletter goes out on Thursdays. Every e-mail has an unsubscribe link.',
    },
    unsubscribe: {
      title: 'Unsubscribe from the newsletter',
      text: 'We will stop the e-mails and erase your address.',
      action: 'Unsubscribe',
    },
    unsubscribed: {
      title: 'You are unsubscribed',
      text: 'Your address has been erased, and you will get no more e-mails.',
    },
    expired: {
      title: 'This link has expired',
      text: 'Subscribe again from More in the app.',
    },
    broken: {
      title: 'This link is incomplete',
      text: 'Open it straight from the e-mail, or copy all of it.',
    },
  },
};

export const TEXTS = { bg, en };
