import { readdirSync, readFileSync } from 'node:fs';

/** The app's strings, read from disk because Playwright cannot import JSON as the bundler does. */
const stringsIn = (language: string) =>
  Object.fromEntries(
    readdirSync(`src/i18n/${language}`)
      .filter((file) => file.endsWith('.json'))
      .map((file) => [
        file.replace('.json', '').replace(/-(\w)/, (_dash, letter) => letter.toUpperCase()),
        JSON.parse(readFileSync(`src/i18n/${language}/${file}`, 'utf8')),
      ]),
  );

export const areas = Object.keys(stringsIn('en'));

export function translator(language: string) {
  const strings = stringsIn(language);
  return (key: string): string => key.split('.').reduce((within, part) => within[part], strings);
}
