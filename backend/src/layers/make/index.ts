import type { LayerChoice } from '../../../../domain/layers/import';
import { Refusal } from '../../../../domain/refusal';
import { clipperOf, notOverFarm } from '../clip';
import { openSpool } from '../spool';
import type { FieldFacts } from './maker';
import { sampleMaker } from './samples';
import { yieldMaker } from './yield';

/** Makes a layer for each field that a previewed file reaches. `percentDone` is shared with the request thread. */
export function makeLayers(folder: string, choice: LayerChoice, fields: FieldFacts[], percentDone: Uint8Array) {
  const spool = openSpool(folder);
  const make = (choice.kind === 'yield' ? yieldMaker : sampleMaker)(spool, choice);
  const rowsInside = clipperOf(spool);
  let reached = false;
  const made = fields.flatMap((field, index) => {
    Atomics.store(percentDone, 0, Math.floor((100 * (index + 0.5)) / fields.length));
    const rows = rowsInside(field.boundary);
    reached ||= rows.length > 0;
    const layer = rows.length > 0 && make(field, rows);
    return layer ? { ...layer, fieldId: field.id } : [];
  });
  if (made.length) return made;
  if (!reached) throw notOverFarm(spool.bbox);
  const { column } = choice;
  throw new Refusal('layer_all_zero', `“${column}” is zero or blank all over these fields.`, { column });
}
