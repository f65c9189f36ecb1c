import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSeed } from '../../../domain/labels/facts';
import { Button } from '../../components/Button';
import { IconFact } from '../../components/Fact';
import { Stack } from '../../components/Layout';
import { Notice, noticeIcons } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { TextBox } from '../../components/TextBox';
import { useFormat } from '../../hooks/useFormat';
import { groupFindings } from './findings';
import type { LabelChecks } from './useLabelChecks';
import { someNames } from './wording';

const GROUPS_SHOWN = 4;
const icons = { ...noticeIcons, neutral: 'help-circle-outline' } as const;

export function LabelChecksPanel({ checks, onReason }: { checks: LabelChecks; onReason(reason: string): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(GROUPS_SHOWN);
  const groups = useMemo(
    () =>
      groupFindings(
        checks.checks.filter(({ product, label }) => label || !isSeed(product)),
        t,
        format,
      ),
    [checks.checks, t, format],
  );
  if (!groups.length) return null;

  return (
    <Panel
      title={t('audit.checks.title')}
      icon="shield-checkmark-outline"
      hint={t(checks.withPlanned ? 'audit.checks.hint' : 'audit.checks.hintApplied')}
    >
      {groups.slice(0, shown).map(({ key, product, crop, fields, findings }) => (
        <Stack key={key} gap="xs">
          <Stack gap="none">
            <Text kind="strong">{product}</Text>
            <Text kind="small" colour="muted">
              {[someNames(fields, t), crop].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          {findings.map(({ tone, text }) => (
            <IconFact key={text} icon={icons[tone]} tone={tone} text={text} />
          ))}
        </Stack>
      ))}
      {groups.length > shown && (
        <Button
          look="plain"
          label={t('audit.checks.more', { more: groups.length - shown })}
          onPress={() => setShown(shown * GROUPS_SHOWN)}
        />
      )}
      {checks.overLimit &&
        (checks.plannedReason && !checks.limitReason ? (
          <Notice tone="warning" title={t('audit.checks.plannedReason')} text={checks.plannedReason} />
        ) : (
          <TextBox
            label={t('audit.facts.limitReason')}
            hint={t('audit.checks.reasonHint')}
            error={checks.showsError ? t('audit.checks.reasonRequired') : undefined}
            value={checks.limitReason}
            onChange={onReason}
            multiline
            numberOfLines={2}
          />
        ))}
    </Panel>
  );
}
