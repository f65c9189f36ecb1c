import { doseKey } from '../../../../domain/jobs/rate-check';
import type { Job, Product, Template } from '../../../../domain/records';
import { MAX_LINES, type JobLine, type RateCheck, type Stage } from '../../../../domain/records/job';
import { cataloguePrice, priceOf } from '../../../../domain/rules/prices';
import type { Rate } from '../../../../domain/units';
import type { Format, Measure } from '../../../i18n/format';
import type { Table } from '../../../store/table';

/** A number in an input. Until it is typed over it stands for `exact`, however rounded or converted it is shown. */
export interface Entry {
  text: string;
  exact?: number;
}

export interface LineValues extends Pick<JobLine, 'id' | 'productId' | 'unit' | 'costUnit' | 'product'> {
  rate: Entry;
  price: Entry;
  /** It counts only while the line has the dose that it was given for. */
  reason: { text: string; dose: string };
  /** The line as it was saved, if it has been. */
  saved: { dose: string; check: RateCheck } | null;
  fromTemplate: boolean;
}

/** How much of one field an actual covers. With no `area`, that is all that remains of it. */
export interface Coverage {
  area?: Entry;
  moreToDo?: boolean;
}

// prettier-ignore
type AsStored = 'stage' | 'title' | 'fieldIds' | 'dueDate' | 'appliedOn' | 'assignments' | 'notes' | 'photoKeys'
  | 'location' | 'limitReason' | 'correctionReason';

/** A job as typed. It is plain JSON, so that it can be kept on the device. */
export interface JobValues extends Pick<Job, AsStored> {
  id: string;
  version: number | undefined;
  /** False while the stage is only the default, which a template may replace. */
  stageChosen: boolean;
  /** Null while the season follows the date. */
  seasonId: string | null;
  templateId: string | null;
  water: Entry;
  lines: LineValues[];
  coverage: Record<string, Coverage>;
}

/** The stored job that is being edited, or what a new one starts with. */
export type JobSource = Partial<Job> & { templateId?: string };

export interface FormTools {
  /** The types of job that the user may choose here. */
  stages: Stage[];
  format: Format;
  products: Table<'product'>;
  newId(): string;
}

const entryOf = (format: Format, value: number | null | undefined, measure?: Measure): Entry =>
  value === null || value === undefined ? { text: '' } : { text: format.input(value, measure), exact: value };

/** A mapped area has a dozen digits, of which two decimals are worth showing. */
export const areaEntry = (format: Format, areaHa: number): Entry => ({
  text: format.input(Number(format.shown('area', areaHa).toFixed(2))),
  exact: areaHa,
});

export function newLine({ format, newId }: FormTools, product: Product, templateRate?: Rate): LineValues {
  const price = cataloguePrice(product, format.currency);
  return {
    id: newId(),
    productId: product.id,
    product: null,
    rate: entryOf(format, templateRate?.rate),
    unit: templateRate?.unit ?? product.unit,
    price: entryOf(format, price?.costPerUnit),
    costUnit: price?.costUnit ?? null,
    reason: { text: '', dose: '' },
    saved: null,
    fromTemplate: !!templateRate,
  };
}

function linesOf({ format, products }: FormTools, { lines = [], waterRateLha = null }: JobSource): LineValues[] {
  return lines.map((line) => {
    const product = products.get(line.productId);
    const price = priceOf(line) ?? cataloguePrice(product, format.currency);
    const dose = doseKey(line, { lines, waterRateLha }, product);
    return {
      id: line.id,
      productId: line.productId,
      product: line.product,
      rate: entryOf(format, line.rate),
      unit: line.unit,
      price: entryOf(format, price?.costPerUnit),
      costUnit: price?.costUnit ?? null,
      reason: { text: line.overrideReason, dose },
      saved: { dose, check: line.rateCheck },
      fromTemplate: false,
    };
  });
}

export function valuesOf(tools: FormTools, source: JobSource, today: string): JobValues {
  const { format, newId, stages } = tools;
  const [fieldId] = source.fieldIds ?? [];
  const area = source.treatedAreaHa ? areaEntry(format, source.treatedAreaHa) : undefined;
  return {
    id: source.id ?? newId(),
    version: source.version,
    stage: source.stage ?? (stages.includes('recommendation') ? 'recommendation' : 'observation'),
    stageChosen: !!source.stage,
    seasonId: source.seasonId ?? null,
    templateId: null,
    title: source.title ?? '',
    fieldIds: source.fieldIds ?? [],
    coverage: fieldId ? { [fieldId]: { area, moreToDo: source.moreToDo } } : {},
    lines: linesOf(tools, source),
    water: entryOf(format, source.waterRateLha, 'waterRate'),
    limitReason: source.limitReason ?? '',
    dueDate: source.dueDate ?? null,
    appliedOn: source.appliedOn ?? today,
    assignments: source.assignments ?? [],
    notes: source.notes ?? '',
    photoKeys: source.photoKeys ?? [],
    location: source.location ?? null,
    correctionReason: '',
  };
}

/** A template takes the place of the one before it, and leaves alone whatever the user typed. */
export function withTemplate(tools: FormTools, values: JobValues, template: Template, previous?: Template): JobValues {
  const own = values.lines.filter((line) => !line.fromTemplate);
  const added = template.lines.flatMap((line) => {
    const product = tools.products.get(line.productId);
    return product && !own.some(({ productId }) => productId === product.id) ? newLine(tools, product, line) : [];
  });
  const ownNotes = values.notes.replace(previous?.notes ?? '', '').trim();
  const ownWater = !!values.water.text && !(previous && values.water.exact === previous.waterRateLha);
  return {
    ...values,
    templateId: template.id,
    stage: !values.stageChosen && tools.stages.includes(template.stage) ? template.stage : values.stage,
    title: values.title && values.title !== previous?.name ? values.title : template.name,
    lines: [...own, ...added].slice(0, MAX_LINES),
    water: ownWater ? values.water : entryOf(tools.format, template.waterRateLha, 'waterRate'),
    notes: [ownNotes, template.notes].filter(Boolean).join('\n\n'),
  };
}
