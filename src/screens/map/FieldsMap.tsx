import { useMemo } from 'react';
import { View } from 'react-native';
import { boundsOf, cornersOf } from '../../../domain/geometry/boundary';
import type { Field } from '../../../domain/records';
import { useServices } from '../../hooks/useServices';
import { colours } from '../../theme';

export function FieldsMap({ fields, height }: { fields: readonly Pick<Field, 'boundary'>[]; height?: number }) {
  const { MapView } = useServices();
  const focus = useMemo(() => boundsOf(fields.flatMap((field) => cornersOf(field.boundary))), [fields]);
  const shapes = useMemo(
    () =>
      fields.map(({ boundary }, index) => ({
        id: String(index),
        boundary,
        fill: `${colours.primary}44`,
        stroke: colours.primary,
        strokeWidth: 1.5,
      })),
    [fields],
  );
  return (
    <View style={height ? { height } : { flex: 1 }}>
      <MapView focus={focus} shapes={shapes} />
    </View>
  );
}
