import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { boundsOf, extentOf } from '../../../domain/geometry/boundary';
import type { GeoPoint, Position } from '../../../domain/records/parts';
import { useTable } from '../../hooks/useFarm';
import { tones } from '../../theme';
import { FieldsMap } from '../map/FieldsMap';
import { fieldUnder } from './fieldUnder';

export const MAP_HEIGHT = 200;
const PLACING_HEIGHT = 260;

/** A point as the pins of a FieldsMap. */
export function usePinsAt(point: GeoPoint | null) {
  const { t } = useTranslation();
  return useMemo(
    () =>
      point
        ? [{ id: 'point', position: point.coordinates, colour: tones.orange.ink, label: () => t('scouting.position') }]
        : [],
    [point, t],
  );
}

interface Props {
  point: GeoPoint | null;
  /** The map shows the field that this lies in, or else its surroundings. With none it shows the whole farm. */
  around: GeoPoint | null;
  onPress?(position: Position): void;
}

export function PointMap({ point, around, onPress }: Props) {
  const table = useTable('field');
  const fields = useMemo(() => table.all().filter((field) => field.status !== 'archived'), [table]);
  const focus = useMemo(() => {
    const field = around && fieldUnder(table, around);
    return field ? extentOf(field.boundary) : around && boundsOf([around.coordinates]);
  }, [table, around]);
  return (
    <FieldsMap
      height={onPress ? PLACING_HEIGHT : MAP_HEIGHT}
      fields={fields}
      pins={usePinsAt(point)}
      focus={focus}
      onPress={onPress}
    />
  );
}
