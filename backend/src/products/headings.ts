import type { ProductColumn } from '../../../domain/products/import';
import { fold } from '../../../domain/search';

const RATE = 'rates?|doses?|dosis|dosage[mn]?|taxa';
const PRICE = 'prices?|costs?|precios?|precos?|costo|coste|custo|valor';
const MIN = 'min|minimum|minim[ao]|low|lowest';
const MAX = 'max|maximum|maxim[ao]|high|highest';
const SEASON = 'season|seasonal|annual|anual|year|campana|temporada|ciclo|safra|ano';
const USES = 'uses|applications|apps|sprays|treatments|usos|aplicaciones|aplicacoes|tratamientos';
const UNIT = 'units?|uom|unidad|unidades?|unid|un';
const PRODUCT = 'products?|productos?|produtos?|chemical|insumo|item|material|pesticide|trade|brand|comercial';
const NAME = 'name|nombre|nome';

/** A heading that has one word from each list. */
const has = (...lists: string[]) => new RegExp(`^${lists.map((words) => `(?=.*\\b(?:${words})\\b)`).join('')}`);
/** A heading made of these words alone. */
const only = (...lists: string[]) => new RegExp(`^(?:(?:${lists.join('|')})(?: (?:of|de|del|do|da))?(?: |$))+$`);

/** The first match decides, so the more particular come first. Null marks look-alikes that hold something else. */
const headings: [ProductColumn | null, RegExp][] = [
  [null, has('water|agua|calda|caldo|carrier|date|fecha|data|stock|estoque|temp|temperature|wind')],
  [null, has(PRICE, 'ha|hectare|hectarea|ac|acre|total')],
  ['reentryHours', has('re ?entry|rei|restricted entry|reingreso|reentrada')],
  [
    'withholdingDays',
    has('with ?holding|witholding|whp|phi|pre ?harvest|harvest interval|carencia|seguridad|seguranca'),
  ],
  [null, has('interval|intervalo|between|entre')],
  ['maxUses', has(USES)],
  ['seasonMax', has(SEASON, `${MAX}|limit|limite`)],
  ['registrationNumber', has('registration|reg|registro|epa|apvma|senasa|mapp|pcp')],
  ['modeOfAction', has('mode of action|moa|[hif]rac|(?:modo|mecanismo) de (?:accion|acao)|resistance group')],
  ['modeOfAction', only('group|grupo')],
  [
    'priceUnit',
    new RegExp(`^(?:(?:${PRICE}) (?:${UNIT}|per|por)|(?:unidad|unidade|unit) (?:of|de|del|do) (?:${PRICE}))$`),
  ],
  ['price', has(PRICE)],
  ['seedsPerBag', has('seeds?|semillas|sementes|kernels', 'bag|unit|bolsa|saco|saca|sc')],
  ['packSize', only('pack|package|container|size|envase|presentacion|embalagem|tamano|tamanho')],
  ['currency', only('currency|moneda|moeda')],
  [
    'unit',
    new RegExp(`^(?:(?:label )?(?:${RATE}) |label )?(?:${UNIT})(?: (?:of|de|da|la))*(?: (?:${RATE}|measure|medida))?$`),
  ],
  ['rateRange', has(MIN, MAX)],
  ['minRate', has(MIN, RATE)],
  ['maxRate', has(MAX, RATE)],
  ['minRate', new RegExp(`^(?:label )?(?:${MIN})(?: .* (?:ha|ac))?$`)],
  ['maxRate', new RegExp(`^(?:label )?(?:${MAX})(?: .* (?:ha|ac))?$`)],
  ['rateRange', has(RATE)],
  ['activeIngredient', has('ingredients?|ingredientes?|constituents?|principios?|active substance|materia activa')],
  ['activeIngredient', only('actives?|a ?i|i ?a|composition|composicion|composicao')],
  ['name', only(NAME, PRODUCT, 'marca comercial')],
  ['crop', only(NAME, 'crops?|cultivos?|culturas?')],
];

const wordsOf = (heading: string) =>
  fold(heading.slice(0, 200).replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

export function columnOf(heading: string): ProductColumn | null {
  const match = (text: string) => headings.find(([, pattern]) => pattern.test(wordsOf(text)));
  // Brackets may say which column this is, as in "Rate (max)", or only give its unit.
  return (match(heading) ?? match(heading.replace(/[([].*/, '')))?.[0] ?? null;
}

/** What each column holds. Of two that could hold the same, the first does, unless a later one says "name". */
export function matchColumns(header: string[]): (ProductColumn | null)[] {
  const guesses = header.map(columnOf);
  const named = header.findIndex((heading, index) => guesses[index] === 'name' && has(NAME).test(wordsOf(heading)));
  const product = header.findIndex((heading, index) => guesses[index] === 'name' && /^produ/.test(wordsOf(heading)));
  const nameAt = [named, product, guesses.indexOf('name')].find((index) => index >= 0);
  return guesses.map((guess, index) => (index === (guess === 'name' ? nameAt : guesses.indexOf(guess)) ? guess : null));
}
