import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Job } from '../../../domain/records';
import { correctionsOf, recordedBy } from '../../../domain/spray/revisions';
import { Row, Stack } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colours, radii, space } from '../../theme';
import { correctionText } from './correction-text';
import { useLookup } from './useLookup';

/** An actual's versions as a timeline, latest first. */
export function CorrectionsPanel({ actual }: { actual: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lookup = useLookup();
  const corrections = correctionsOf(actual);
  const first = recordedBy(actual);
  return (
    <Panel title={t('audit.corrections.title')} icon="git-commit-outline" hint={t('audit.corrections.hint')}>
      <Stack gap="xs">
        {corrections.map((correction, index) => {
          const { title, changes } = correctionText(correction, lookup, { t, format });
          const version = corrections.length + 1 - index;
          return (
            <Version key={version} version={version} title={title} at={correction.at}>
              {!!correction.reason && <Text selectable>{correction.reason}</Text>}
              {changes.map(({ label, before, after }) => (
                <Stack key={label} gap="none" style={styles.change}>
                  <Text kind="label" colour="soft">
                    {label}
                  </Text>
                  <Text selectable>{after || t('audit.corrections.blank')}</Text>
                  <Text kind="small" colour="soft" selectable>
                    {before ? t('audit.corrections.was', { value: before }) : t('audit.corrections.wasBlank')}
                  </Text>
                </Stack>
              ))}
            </Version>
          );
        })}
        <Version version={1} title={t('audit.corrections.recorded', { name: first.name })} at={first.at} />
      </Stack>
    </Panel>
  );
}

function Version({
  version,
  title,
  at,
  children,
}: {
  version: number;
  title: string;
  at: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md" align="stretch">
      <Stack gap="xs" style={styles.rail}>
        <View style={styles.dot} />
        {version > 1 && <View style={styles.line} />}
      </Stack>
      <Stack fill gap="sm" style={version > 1 && styles.above}>
        <Stack gap="none">
          <Text kind="strong">{title}</Text>
          <Text kind="small" colour="muted">
            {t('audit.corrections.version', { version, time: format.dateTime(at) })}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', paddingTop: space.xs + 1 },
  dot: { width: space.md, height: space.md, borderRadius: radii.round, backgroundColor: colours.primary },
  line: { flex: 1, width: 2, backgroundColor: colours.border },
  above: { paddingBottom: space.md },
  change: { padding: space.sm, borderRadius: radii.sm, backgroundColor: colours.inset },
});
