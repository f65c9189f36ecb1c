import { useTranslation } from 'react-i18next';
import { columnNames } from '../../../domain/prescriptions/shapefile';
import type { ControllerFile } from '../../../domain/records';
import { Fact } from '../../components/Fact';
import { Panel } from '../../components/Panel';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { layerTitle } from '../layers/LayerRow';

export function FileFacts({ file }: { file: ControllerFile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const layer = useTable('layer').get(file.layerId);
  const names = columnNames(file.rates);
  const columns = file.rates.map(({ unit }, index) => `${names[index]} (${format.unit(unit)})`).join(', ');
  return (
    <Panel icon="information-circle-outline" title={t('precision.about')}>
      {!!columns && <Fact label={t('precision.shapefileColumn')} value={columns} />}
      {file.overriddenBy && (
        <Fact
          tone="error"
          label={t('precision.reasonBy', { name: file.overriddenBy.name })}
          value={file.overrideReason}
        />
      )}
      {layer && <Fact label={t('precision.zonesFrom')} value={layerTitle(t, layer)} />}
      {!!file.fileName && <Fact label={t('precision.file')} value={file.fileName} />}
      <Fact label={t('precision.added')} value={`${file.authorName} · ${format.dateTime(file.createdAt)}`} />
    </Panel>
  );
}
