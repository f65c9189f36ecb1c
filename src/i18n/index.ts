import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as en from './en';
import * as es from './es';
import * as ptBR from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const languages = { en: 'English', es: 'Español', 'pt-BR': 'Português (Brasil)' };
type Language = keyof typeof languages;

/** Each area's file may translate refusals by code. They are gathered into one namespace. */
const withRefusals = (areas: Record<string, object>) => ({
  translation: { ...areas },
  refusals: Object.assign(
    {},
    ...Object.values(areas).map((area) => ('refusals' in area ? area.refusals : {})),
  ) as Record<string, string>,
});

export const languageOf = (tag: string): Language =>
  tag.startsWith('pt') ? 'pt-BR' : tag.startsWith('es') ? 'es' : 'en';

/** A language, in the device's own region where they agree: Mexico and Spain write numbers differently. */
export const localeFor = (language: string, deviceTag: string) =>
  deviceTag.startsWith(languageOf(language)) ? deviceTag : languageOf(language);

export const i18n = createInstance();
void i18n.init({
  resources: { en: withRefusals(en), es: withRefusals(es), 'pt-BR': withRefusals(ptBR) },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the document writers do their own escaping.
  interpolation: { escapeValue: false },
});
