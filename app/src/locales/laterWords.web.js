import en from './en';
import i18n, {resourcesOf} from './index';
import ko from './ko';

for (const [language, words] of Object.entries({ko, en}))
  i18n.addResourceBundle(
    language,
    'translation',
    resourcesOf(words).translation,
  );
