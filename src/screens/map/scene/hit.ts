import { contains } from '../../../../domain/geometry/boundary';
import { toScreen } from '../../../../domain/geometry/viewport';
import type { Position } from '../../../../domain/records/parts';
import { sizes } from '../../../theme';
import { middleOf, sizeOnScreen } from './shapes';
import type { MapField } from './types';

const REACH = sizes.touch / 2;

const least = <T>(items: T[], measure: (item: T) => number) => items.sort((a, b) => measure(a) - measure(b))[0];

/** The field under a press: the smallest that holds it, or else a tiny one within a fingertip. */
export function fieldAt(fields: readonly MapField[], position: Position, zoom: number): MapField | undefined {
  const [x, y] = toScreen(position, zoom);
  const span = ({ boundary }: MapField) => {
    const { width, height } = sizeOnScreen(boundary, zoom);
    return Math.max(width, height);
  };
  const away = ({ boundary }: MapField) => {
    const [fieldX, fieldY] = toScreen(middleOf(boundary), zoom);
    return Math.hypot(fieldX - x, fieldY - y);
  };
  const holding = fields.filter(({ boundary }) => contains(boundary, position));
  if (holding.length) return least(holding, span);
  const nearby = fields.filter((field) => span(field) < REACH && away(field) < REACH);
  return least(nearby, away);
}
