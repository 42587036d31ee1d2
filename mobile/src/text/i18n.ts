import i18next from 'i18next';
import { catalogue } from './catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation: catalogue } },
  initAsync: false,
  // React shows values as text already.
  interpolation: { escapeValue: false },
});
