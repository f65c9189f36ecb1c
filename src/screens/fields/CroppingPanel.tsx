import { useTranslation } from 'react-i18next';
import type { Field } from '../../../domain/records';
import { cropIn } from '../../../domain/seasons';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { useSeason } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';

export function CroppingPanel({ field }: { field: Field }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { season, seasons } = useSeason();
  const others = seasons.flatMap(({ id, name }) => {
    const crop = id !== season?.id && cropIn(field, id);
    return crop ? `${name} · ${crop}` : [];
  });
  return (
    <Panel>
      <Row wrap gap="md">
        <Fact half label={t('fields.area')} value={format.area(field.areaHa)} />
        <Fact half label={t('fields.crop')} value={(season && cropIn(field, season.id)) || t('fields.noCrop')} />
        {season && <Fact half label={t('fields.season')} value={season.name} />}
        {others.length > 0 && <Fact half label={t('fields.otherSeasons')} value={others.join('\n')} />}
      </Row>
    </Panel>
  );
}
