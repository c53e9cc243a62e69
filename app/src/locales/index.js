import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import {setPageLanguage} from '../services/browser/browserPage';
import {
  readDeviceValue,
  writeDeviceValue,
} from '../services/storage/deviceStore';
import {en, ko} from './firstWords';

export const LANGUAGES = [
  {value: 'ko', label: '한국어'},
  {value: 'en', label: 'English'},
];

// Hermes has no Intl.PluralRules, and i18next then asks for `_one` in Korean too. Filing
// `_other` under the bare key, which is the last one tried, gives every engine the same words.
export function withBarePlurals(words) {
  if (typeof words !== 'object' || Array.isArray(words)) return words;
  return Object.fromEntries(
    Object.entries(words).map(([key, inner]) => [
      key.replace(/_other$/, ''),
      withBarePlurals(inner),
    ]),
  );
}

export function resourcesOf(features) {
  const {common, ...others} = features;
  const errors = Object.assign(
    {},
    ...Object.values(others).map(feature => feature.errors),
    common.errors,
  );
  return {translation: withBarePlurals({...features, errors})};
}

const deviceLanguage = () =>
  findBestLanguageTag(['ko', 'en'])?.languageTag ?? 'en';

const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: {ko: resourcesOf(ko), en: resourcesOf(en)},
  lng: deviceLanguage(),
  fallbackLng: false,
  initAsync: false,
  // At midnight, "tomorrow" needs drawing again just as after a change of language.
  react: {bindI18n: 'languageChanged dayChanged'},
  // React draws text as text.
  interpolation: {escapeValue: false},
});
i18n.on('languageChanged', setPageLanguage);

/** 'ko' or 'en' once one has been chosen. */
export const chosenLanguage = () => readDeviceValue('language');

export async function restoreLanguage() {
  await i18n.changeLanguage((await chosenLanguage()) ?? deviceLanguage());
}

/** 'ko' or 'en'; null follows the device again. */
export async function chooseLanguage(language) {
  await writeDeviceValue('language', language);
  await restoreLanguage();
}

export default i18n;
