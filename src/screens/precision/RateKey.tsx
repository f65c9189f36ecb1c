import { useMemo } from 'react';
import { colourFor } from '../../../domain/colour-scale';
import { rangeOf, type RateMap } from '../../../domain/prescriptions/rate-map';
import { Row } from '../../components/Layout';
import { Legend, Swatch } from '../map/Legend';

const MAX_LISTED = 8;

/** The key to a column's colours: each of its rates if they are few, and otherwise their range. */
export function RateKey({ map, column, label }: { map: RateMap; column: number; label(rate: number): string }) {
  const { rates, min, max } = useMemo(
    () => ({ rates: new Set(map.rates.map((zone) => zone[column] ?? 0)), ...rangeOf(map, column) }),
    [map, column],
  );
  if (rates.size > MAX_LISTED) return <Legend low={label(min)} high={label(max)} />;
  return (
    <Row wrap gap="md">
      {[...rates]
        .sort((a, b) => a - b)
        .map((rate) => (
          <Swatch key={rate} colour={colourFor(rate, min, max)} label={label(rate)} />
        ))}
    </Row>
  );
}
