import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_DATA_COLOUR } from '../../../../domain/colour-scale';
import { boundsAround } from '../../../../domain/geometry/boundary';
import type { BoundaryPreview } from '../../../../domain/imports/boundaries';
import { sumBy } from '../../../../domain/lists';
import { Choice } from '../../../components/Choice';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Tick } from '../../../components/Tick';
import { useFormat } from '../../../hooks/useFormat';
import { explainProblem } from '../../../i18n/explain';
import { FieldsMap } from '../../map/FieldsMap';
import { mapColours } from '../../map/map-theme';
import type { ImportRows } from './useImportRows';

const EXAMPLES = 3;
const MOST_NAMED = 12;

/** What stands above the list of a file's fields: the map, the columns, and anything to look out for. */
export function ImportSummary({ preview, choices }: { preview: BoundaryPreview; choices: ImportRows }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rows, existing, ticked, far } = choices;
  const onMap = useMemo(
    () => [
      ...existing,
      ...rows.map((row) => ({ ...row, colour: ticked.has(row.id) ? mapColours.chosenField : NO_DATA_COLOUR })),
    ],
    [existing, rows, ticked],
  );
  const columns = preview.columns.map((name, index) => ({
    value: name,
    label: name,
    detail: rows
      .slice(0, EXAMPLES)
      .flatMap(({ values }) => values[index]?.slice(0, 24) || [])
      .join(', '),
  }));
  const repeats = rows.filter(({ clash }) => clash?.kind === 'same').length;
  const areaHa = sumBy(rows, (row) => (ticked.has(row.id) ? row.areaHa : 0));

  if (!rows.length) return <Skipped skipped={preview.skipped} />;
  return (
    <Stack>
      <FieldsMap height={240} fields={onMap} focus={boundsAround(rows)} />
      {far && <Notice tone="warning" title={t('fields.import.far')} text={t('fields.import.farText')} />}
      {repeats > 0 && <Notice tone="warning" text={t('fields.import.repeats', { count: repeats })} />}
      <Skipped skipped={preview.skipped} />
      {columns.length > 0 && (
        <Row gap="md">
          <Choice
            fill
            label={t('fields.import.nameColumn')}
            options={[...columns, { value: '', label: t('fields.import.fileName') }]}
            placeholder={t('fields.import.fileName')}
            value={choices.nameColumn}
            onChange={choices.setNameColumn}
          />
          <Choice
            fill
            label={t('fields.import.cropColumn')}
            options={[{ value: '', label: t('fields.import.none') }, ...columns]}
            placeholder={t('fields.import.none')}
            value={choices.cropColumn}
            onChange={choices.setCropColumn}
          />
        </Row>
      )}
      <Tick
        label={t('fields.import.all')}
        detail={t('fields.import.ticked', { ticked: ticked.size, total: rows.length, area: format.area(areaHa) })}
        value={ticked.size === rows.length}
        onChange={(all) => choices.setTicked(new Set(all ? rows.map(({ id }) => id) : []))}
      />
    </Stack>
  );
}

function Skipped({ skipped }: Pick<BoundaryPreview, 'skipped'>) {
  const { t } = useTranslation();
  if (!skipped.length) return null;
  const causes = new Map(skipped.map((shape) => [shape.code, shape]));
  return (
    <Notice title={t('fields.import.skipped', { count: skipped.length })}>
      {Array.from(causes.values(), ({ code, reason, params }) => {
        const names = [...new Set(skipped.filter((shape) => shape.code === code).map((shape) => shape.name))];
        const listed = names.slice(0, MOST_NAMED).join(' · ') + (names.length > MOST_NAMED ? '…' : '');
        return (
          <Text key={code} kind="small">
            {`${listed}: ${explainProblem({ code, message: reason, params })}`}
          </Text>
        );
      })}
    </Notice>
  );
}
