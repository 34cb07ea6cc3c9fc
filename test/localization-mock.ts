const METRIC = { measurementSystem: 'metric', uses24hourClock: true };

const LOCALES = {
  'de-DE': { ...METRIC, decimalSeparator: ',', digitGroupingSeparator: '.' },
  'en-DE': { ...METRIC, decimalSeparator: ',', digitGroupingSeparator: '.' },
  'fr-FR': { ...METRIC, decimalSeparator: ',', digitGroupingSeparator: '\u202f' },
  'en-GB': { ...METRIC, decimalSeparator: '.', digitGroupingSeparator: ',' },
  'en-US': {
    measurementSystem: 'us',
    uses24hourClock: false,
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
};

export type LanguageTag = keyof typeof LOCALES;

let currentTag: LanguageTag = 'en-GB';

export function setLanguageTag(languageTag: LanguageTag) {
  currentTag = languageTag;
}

export function getLocales() {
  const [languageCode, regionCode] = currentTag.split('-');
  return [{ ...LOCALES[currentTag], languageTag: currentTag, languageCode, regionCode }];
}

export function getCalendars() {
  return [{ timeZone: process.env.TZ, uses24hourClock: LOCALES[currentTag].uses24hourClock }];
}
