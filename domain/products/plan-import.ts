import equal from 'fast-deep-equal';
import type { Farm } from '../account';
import type { Actor } from '../permissions';
import type { Payload, Product } from '../records';
import { forbidden, Refusal, type Problem } from '../refusal';
import { catalogueOf, checkLabelRanges, mayEditProduct } from '../rules/catalogue';
import { noPrice } from '../rules/prices';
import { rateUnits, splitRateUnit, type UnitSystem } from '../units';
import type { ImportedProduct } from './import';
import { mergeProduct, nameKey } from './merge';
import { belongsTo, countsIn, tradeUnit } from './units';

export interface PriceChoices {
  leaveOut?: boolean;
  /** What a price with no unit is for, beside a rate in mL/ha, say: a litre, or a millilitre. */
  per?: 'tradeUnit' | 'rateUnit';
}

export interface PlannedProduct {
  outcome: 'added' | 'updated' | 'unchanged';
  product: Payload<'product'>;
  existing: Product | undefined;
  /** Its price depends on `PriceChoices.per`, and is left out until that is chosen. */
  unclearPrice: boolean;
}

interface Importer {
  actor: Actor;
  farm: Farm;
  unitSystem: UnitSystem;
}

/** The unit of a product whose file gives no rate: the user's first that suits its price. */
const likelyUnit = ({ costUnit, seedsPerBag }: ImportedProduct, unitSystem: UnitSystem) =>
  rateUnits.find((unit) => belongsTo(unit, unitSystem) && countsIn(unit, costUnit ?? (seedsPerBag ? 'bags' : 'L'))) ??
  'L/ha';

function planProduct(
  given: ImportedProduct,
  existing: Product | undefined,
  { farm, unitSystem }: Importer,
  prices: PriceChoices,
): PlannedProduct {
  const update =
    prices.leaveOut || given.costPerUnit === null
      ? { ...given, ...noPrice }
      : { ...given, costCurrency: farm.currency };
  const merged = existing ? mergeProduct(existing, update) : update;
  let product = { ...merged, unit: merged.unit ?? likelyUnit(merged, unitSystem) };
  checkLabelRanges(product);

  let unclearPrice = false;
  if (product.costPerUnit !== null && !product.costUnit) {
    const units = {
      rateUnit: splitRateUnit(product.unit).amount,
      tradeUnit: tradeUnit(
        product.unit,
        belongsTo(product.unit, unitSystem) === (unitSystem === 'metric') ? 'metric' : 'imperial',
      ),
    };
    unclearPrice = units.rateUnit !== units.tradeUnit && units.rateUnit !== 't';
    const per = unclearPrice ? prices.per : 'rateUnit';
    product = { ...product, ...(per ? { costUnit: units[per] } : noPrice) };
  }
  const outcome = !existing ? 'added' : equal(existing, product) ? 'unchanged' : 'updated';
  return { outcome, product, existing, unclearPrice };
}

/** What importing would do. A product of the same name in the importer's own catalogue is updated, never doubled. */
export function planImport(
  imported: ImportedProduct[],
  visible: readonly Product[],
  importer: Importer,
  prices: PriceChoices = {},
) {
  const { actor, farm } = importer;
  const own = visible.filter((product) => product.orgId === catalogueOf(actor, farm));
  const byName = new Map(own.map((product) => [nameKey(product.name), product]));
  const planned: PlannedProduct[] = [];
  const refused: { name: string; problem: Problem }[] = [];
  for (const given of imported) {
    const existing = byName.get(nameKey(given.name));
    try {
      if (existing && !mayEditProduct(actor, existing, farm)) throw forbidden();
      planned.push(planProduct(given, existing, importer, prices));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ name: given.name, problem: error.toProblem() });
    }
  }
  return { planned, refused };
}
