import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import * as en from '../../src/i18n/en';
import * as es from '../../src/i18n/es';
import * as ptBR from '../../src/i18n/pt-BR';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the values that its text takes. A singular may spell its count out. */
const outline = (language) =>
  flatten(language)
    .filter(([key]) => !key.includes('.refusals.'))
    .map(([key, text]) => [key, ...new Set(text.match(/{{(?!count).+?}}/g)?.sort())].join(' '))
    .sort();

const refusalCodes = ['backend/src', 'domain', 'src', 'platform']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => /\.tsx?$/.test(file))
  .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/new Refusal\(\s*'(\w+)'/g)].map(([, code]) => code));

for (const [name, language] of Object.entries({ Spanish: es, Portuguese: ptBR })) {
  describe(name, () => {
    it('has every English key, taking the same values', () => assert.deepEqual(outline(language), outline(en)));

    it('has words for every refusal, once', () => {
      const translated = Object.values(language).flatMap((area) => Object.keys(area.refusals ?? {}));
      assert.ok(refusalCodes.includes('not_found'), 'no refusals were found');
      assert.deepEqual(
        [...new Set(refusalCodes)].filter((code) => !translated.includes(code)),
        [],
      );
      assert.deepEqual(
        translated.filter((code, index) => translated.indexOf(code) !== index),
        [],
      );
    });
  });
}
