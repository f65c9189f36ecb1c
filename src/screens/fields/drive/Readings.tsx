import { useTranslation } from 'react-i18next';
import { isAccurate, WORST_ACCURACY_M } from '../../../../domain/geometry/track';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Fix } from '../../../services/map';
import type { Tone } from '../../../theme';

interface Props {
  areaHa: number | undefined;
  pointCount: number;
  fix: Fix | null;
  recording: boolean;
}

/** Large enough to read from the driver's seat. */
export function Readings({ areaHa, pointCount, fix, recording }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const accuracyM = fix?.accuracyM ?? null;
  const weak = !!fix && !isAccurate(accuracyM);
  return (
    <>
      <Row gap="xl">
        <Stack fill>
          <Reading label={t('fields.area')} value={areaHa && format.area(areaHa)} tone="primary" />
        </Stack>
        <Reading
          label={t('fields.drive.accuracy')}
          value={accuracyM !== null && `±${format.measure('length', accuracyM, 0)}`}
          tone={weak ? 'error' : undefined}
        />
        <Reading label={t('fields.drive.points')} value={format.number(pointCount)} />
      </Row>
      {recording && !fix && <Notice icon="locate-outline" text={t('fields.drive.waiting')} />}
      {recording && weak && (
        <Notice
          tone="warning"
          text={t('fields.drive.weak', { limit: format.measure('length', WORST_ACCURACY_M, 0) })}
        />
      )}
    </>
  );
}

export function Reading({ label, value, tone }: { label: string; value: string | false | 0 | undefined; tone?: Tone }) {
  return (
    <Stack role="group" aria-label={label} gap="none">
      <Text kind="small" colour="muted">
        {label}
      </Text>
      <Text kind="figure" tone={tone}>
        {value || '–'}
      </Text>
    </Stack>
  );
}
