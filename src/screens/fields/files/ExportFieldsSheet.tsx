import { useTranslation } from 'react-i18next';
import { boundaryFormats, type BoundaryFormat } from '../../../../domain/geometry/export';
import type { Field } from '../../../../domain/records';
import { fold } from '../../../../domain/search';
import { cropIn } from '../../../../domain/seasons';
import { ListCard } from '../../../components/ListCard';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { useFarm, useSeason } from '../../../hooks/useFarm';
import { useServices } from '../../../hooks/useServices';

const icons = { shapefile: 'shapes-outline', kml: 'earth-outline', geojson: 'code-slash-outline' } as const;

export function ExportFieldsSheet({ fields, onClose }: { fields: Field[]; onClose(): void }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { farm } = useFarm();
  const { season } = useSeason();

  const [exportAs] = useAction(async (format: BoundaryFormat) => {
    const { write, extension, mimeType } = boundaryFormats[format];
    const title = fields[0] && fields.length === 1 ? fields[0].name : farm.name;
    const stem =
      fold(title)
        .slice(0, 60)
        .match(/[a-z0-9]+/g)
        ?.join('-') ?? 'fields';
    const rows = fields.map((field) => ({ ...field, crop: cropIn(field, season?.id ?? field.seasonId) }));
    await files.share(`${stem}.${extension}`, write(rows), mimeType);
    onClose();
  });

  return (
    <Sheet title={t('fields.export.count', { count: fields.length })} onClose={onClose}>
      {(Object.keys(boundaryFormats) as BoundaryFormat[]).map((format) => (
        <ListCard
          key={format}
          icon={icons[format]}
          title={t(`fields.export.${format}`)}
          subtitle={t(`fields.export.${format}Use`)}
          onPress={() => exportAs(format)}
        />
      ))}
    </Sheet>
  );
}
