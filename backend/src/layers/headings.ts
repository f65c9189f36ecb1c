import type { YieldUnit } from '../../../domain/layers/yield-units';
import { fold } from '../../../domain/search';

/** A heading as lower-case words, whether it was written `Yld_Mass_D`, `WetMass` or `Yld Mass(Dry)`. */
export const wordsOf = (heading: string) =>
  fold(heading.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const degrees = '( (dd|deg|degrees?|decimal|wgs ?84|gps|grados|graus|[ne]))*$';

/** What monitors, farm software and laboratories call each kind of column. Earlier patterns win. */
const roles = {
  longitude: [
    new RegExp(`^(\\w+ )?(longitude?|long?|lng)${degrees}`),
    /^((point|gps|coord|pos|utm) ?)?(x|east|easting)( ?coord\w*| m)?$/,
  ],
  latitude: [
    new RegExp(`^(\\w+ )?(latitude?|lat)${degrees}`),
    /^((point|gps|coord|pos|utm) ?)?(y|north|northing)( ?coord\w*| m)?$/,
  ],
  geometry: [/^(wkt|geom|geometry|wkt geom)$/],
  moisture: [/^(?!.*\b(air|rel\w*|soil|std|standard|base)\b).*(moist|\bmst\b|humedad|umid|feuchte)/],
  flow: [/\b(flow|flw)\b/],
  duration: [/^(duration|interval)/],
  distance: [/^dist/],
  swath: [/^(swath|swth|width|ancho|largura)/],
  crop: [/^(crop|grain|product|cultivo|cultura|produto|producto)( (name|type))?$/],
  date: [/^iso ?time/, /date|^(fecha|data)\b/, /time/],
  sampleName: [/^(sample|muestra|amostra|point|punto|ponto|site)( ?(id|no|num|number|name))?$/, /^(id|name)$/],
  bookkeeping: [/^(f?id|obj(ect)? ?id|easting|northing|epsg)$/],
  yield: [/yi?e?ld|^(wet|dry) ?mass|^(rend|rinde|ertrag|produtiv)|^prod (t|kg|sc) ha/],
  soil: [
    /^p ?h\b/,
    /^(p|k|om|mo|oc|toc|cec|ctc|cic|ca|mg|zn|no3|ec)\d?\b|phosph|potas|fosfor|nitr|organic|olsen|colwell|bray|clay|argila|arcilla/,
  ],
};
export type Role = keyof typeof roles;

export const plays = (role: Role, heading: string) => roles[role].some((pattern) => pattern.test(wordsOf(heading)));

/** The columns that could play a role, the likeliest first. */
export const columnsFor = <C extends { name: string }>(role: Role, columns: C[]): C[] =>
  roles[role].flatMap((pattern) => columns.filter(({ name }) => pattern.test(wordsOf(name))));

/** Splits `P (Olsen) (mg/kg)` into its measure and its unit. The method in `pH (CaCl2)` is no unit. */
export function splitHeading(heading: string): { measure: string; unit: string } {
  const [, measure, unit = ''] = /^(.+?)[\s_]*[([]((?:[^()[\]]|\([^()]*\))+)[)\]]$/.exec(heading) ??
    /^(.+?)[\s_]+(ppm|%|\w+\/\w+)$/i.exec(heading) ?? [heading];
  if (!measure || !/[/%°]|^(pp[mb]|none|[cm]?m|in|ft|s|min|h|deg|k?g|lb)$/i.test(unit.trim())) {
    return { measure: heading, unit: '' };
  }
  return { measure, unit: /none/i.test(unit) ? '' : unit.trim() };
}

const yieldSpellings: [YieldUnit, RegExp][] = [
  ['bu/ac', /\bbu(shels?)? ?(per )?a(c|cre)?\b|\bbpa\b/],
  ['lb/ac', /\b(lbs?|pounds) ?(per )?a(c|cre)?\b/],
  ['ton/ac', /\btons? ?(per )?ac(re)?\b/],
  ['kg/ha', /\bkg ?(per )?ha\b/],
  ['dt/ha', /\b(dt|qq?) ?ha\b/],
  ['sc/ha', /\b(sc|sac[ao]s) ?ha\b/],
  ['t/ha', /\b(t|tn|mg|mt|tons?|tonnes?) ?(per )?(ha|hectare)\b/],
];

export const statedYieldUnit = (heading: string): YieldUnit | null =>
  yieldSpellings.find(([, spelling]) => spelling.test(wordsOf(heading)))?.[0] ?? null;

// A shapefile cuts its headings to ten letters, which leaves `Yld_Mass_W` and `Yld_Vol_Dr`.
// `Húmedo` and `úmido` lose their accented letter in a file that is not UTF-8.
export const saysWet = (heading: string) => /\b(w|we|wt)$|wet|\b(h?u|h )med[oa]\b|\bu?mid[oa]\b/.test(wordsOf(heading));
export const saysDry = (heading: string) => /\b(d|dr)$|dry|\bsec[oa]\b|^vr ?yield/.test(wordsOf(heading));
