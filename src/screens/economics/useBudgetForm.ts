import { useState } from 'react';
import { yieldUnit } from '../../../domain/money/yield';
import type { Field, FieldFinance } from '../../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import type { ReadNumber } from '../../i18n/format';

const names = ['plannedRevenue', 'plannedCost', 'actualRevenue', 'yieldTHa'] as const;
type Name = (typeof names)[number];
type Basis = 'total' | 'perArea';

/** Only what the user has typed, with the basis it was typed on. The rest is saved exactly as it was. */
type Typed = Partial<Record<Name, { text: string; basis: Basis }>>;

const MAX_YIELD_T_HA = 1000;
const MAX_MONEY = 1e12;

/** A field's budget and harvest, with money typed for the whole field or per area. */
export function useBudgetForm(field: Field, crop: string | null, opened: FieldFinance | undefined) {
  const format = useFormat();
  const [basis, setBasis] = useState<Basis>('total');
  const harvest = yieldUnit(format.unitSystem, crop);

  /** How much of the stored value one typed unit is. */
  function scale(name: Name, on: Basis) {
    if (name === 'yieldTHa') return harvest.tHa;
    return on === 'total' ? 1 : format.shown('area', field.areaHa);
  }

  function read(name: Name, { [name]: typed }: Typed): ReadNumber {
    if (!typed) return { value: opened?.[name] ?? null };
    const step = scale(name, typed.basis);
    const max = (name === 'yieldTHa' ? MAX_YIELD_T_HA : MAX_MONEY) / step;
    const kind = name === 'yieldTHa' && harvest.unit !== 'lb/ac' ? 'rate' : 'size';
    const number = format.readNumber(typed.text, { kind, max });
    return number.value === null ? number : { value: number.value * step };
  }

  const each = <T>(give: (name: Name) => T) =>
    Object.fromEntries(names.map((name) => [name, give(name)])) as Record<Name, T>;
  const form = useForm<Typed>({}, (typed) => each((name) => read(name, typed).error));

  function textOf(name: Name) {
    const typed = form.values[name];
    const { value } = read(name, form.values);
    if (typed?.basis === basis || value === null) return typed?.text ?? '';
    return format.input(Number((value / scale(name, basis)).toFixed(2)));
  }

  const moneyUnit = basis === 'total' ? format.currency : `${format.currency}/${format.unitOf('area')}`;
  return {
    basis,
    setBasis,
    changed: form.changed,
    validate: form.validate,
    amounts: each((name) => read(name, form.values).value),
    bind: (name: Name) => ({
      value: textOf(name),
      unit: name === 'yieldTHa' ? harvest.unit : moneyUnit,
      error: form.bind(name).error,
      onChange: (text: string) => form.set({ [name]: { text, basis } }),
    }),
  };
}
