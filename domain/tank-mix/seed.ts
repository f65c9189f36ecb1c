import { amountIn, type Quantity } from '../units';
import { wholeNeeded } from './plan';

/** The bags that an amount of seed uses, and the whole bags to order. Null if it cannot be counted in bags. */
export function bagsFor(total: Quantity, seedsPerBag: number | null | undefined) {
  const used = amountIn(total, 'bags', seedsPerBag);
  return used === null ? null : { used, toOrder: wholeNeeded(used) };
}
