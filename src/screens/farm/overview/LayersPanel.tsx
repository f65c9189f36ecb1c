import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Layer } from '../../../../domain/records';
import { useTable } from '../../../hooks/useFarm';
import { LayerRow } from '../../layers/LayerRow';
import { ShortList } from './ShortList';

export function LayersPanel({ kind }: Pick<Layer, 'kind'>) {
  const { t } = useTranslation();
  const table = useTable('layer');
  const layers = useMemo(
    () =>
      table
        .all()
        .filter((layer) => layer.kind === kind)
        .sort((a, b) => b.capturedOn.localeCompare(a.capturedOn)),
    [table, kind],
  );
  return (
    <ShortList
      icon={kind === 'yield' ? 'layers-outline' : 'flask-outline'}
      title={t(`farm.overview.${kind}`)}
      empty={t(`farm.overview.${kind}None`)}
      items={layers}
      render={(layer) => <LayerRow layer={layer} />}
    />
  );
}
