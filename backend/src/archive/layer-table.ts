import type { LayerData } from '../../../domain/layers/file';
import type { CsvValue } from '../../../domain/reports/csv';

/** A layer as rows of points, which any mapping program reads. A yield grid gives the centre of each mapped cell. */
export function layerTable(data: LayerData): CsvValue[][] {
  if (data.kind === 'sampling') {
    const { positions, names, measures } = data.samples;
    return [
      ['longitude', 'latitude', 'sample', ...measures.map(({ name, unit }) => (unit ? `${name} (${unit})` : name))],
      ...positions.map((position, index) => [
        ...position,
        names[index],
        ...measures.map(({ values }) => values[index]),
      ]),
    ];
  }
  const { bounds, columns, rows, values } = data.grid;
  const [west, south, east, north] = bounds;
  const table: CsvValue[][] = [['longitude', 'latitude', 'yield (t/ha)']];
  values.forEach((value, cell) => {
    if (Number.isNaN(value)) return;
    const longitude = west + (((cell % columns) + 0.5) / columns) * (east - west);
    const latitude = north - ((Math.floor(cell / columns) + 0.5) / rows) * (north - south);
    table.push([longitude.toFixed(7), latitude.toFixed(7), value.toFixed(2)]);
  });
  return table;
}
