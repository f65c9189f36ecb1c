import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countsInSeason } from '../../../domain/money/economics';
import { byName } from '../../../domain/search';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useFarm, useSeason } from '../../hooks/useFarm';
import { useFieldEconomics } from '../economics/useFieldEconomics';
import { marginCsv, marginPaper } from './papers/margin-report';
import { useDocuments } from './useDocuments';

export function MarginReportPanel() {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const { season: current, seasons } = useSeason();
  const [chosenId, choose] = useState<string | null>(null);
  const season = seasons.find(({ id }) => id === chosenId) ?? current;
  const byField = useFieldEconomics(season?.id);
  const fields = useMemo(
    () => [...byField.values()].filter(countsInSeason).sort((a, b) => byName(a.field, b.field)),
    [byField],
  );
  const { sharePdf, shareCsv } = useDocuments();
  const name = `${t('audit.margin.title')} ${farm.name} ${season?.name}`;

  return (
    <Panel title={t('audit.margin.title')} icon="cash-outline" hint={t('audit.margin.hint')}>
      {seasons.length > 1 && (
        <Choice
          label={t('audit.facts.seasonId')}
          options={seasons.map((each) => ({ value: each.id, label: each.name }))}
          value={season?.id ?? null}
          onChange={choose}
        />
      )}
      {season && fields.length ? (
        <Row wrap>
          <Button
            fill
            look="pale"
            label={t('audit.shareCsv')}
            onPress={() => shareCsv(name, (desk) => marginCsv(fields, season.name, desk))}
          />
          <Button
            fill
            look="pale"
            label={t('audit.sharePdf')}
            onPress={() => sharePdf(name, (desk) => marginPaper(fields, season.name, desk))}
          />
        </Row>
      ) : (
        <Notice text={t('audit.margin.empty')} />
      )}
    </Panel>
  );
}
