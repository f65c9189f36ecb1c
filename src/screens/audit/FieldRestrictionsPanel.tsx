import { useTranslation } from 'react-i18next';
import { waitKinds, type Wait, type WaitKind } from '../../../domain/spray/restrictions';
import { IconTile } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { waitLooks } from './RestrictionPills';
import { useRestrictions } from './useRestrictions';
import { someNames } from './wording';

const unknownLook = { tone: 'neutral', icon: 'help-outline' } as const;
const clearLook = { tone: 'success', icon: 'checkmark-outline' } as const;

/** Answers "May I enter?" and "May I harvest?" for one field. */
export function FieldRestrictionsPanel({ fieldId }: { fieldId: string }) {
  const restriction = useRestrictions().get(fieldId);
  return (
    <Panel>
      {waitKinds.map((kind) => (
        <Answer key={kind} kind={kind} wait={restriction?.[kind]} />
      ))}
    </Panel>
  );
}

function Answer({ kind, wait }: { kind: WaitKind; wait: Wait | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const question = t(`audit.waits.${kind}.question`);
  const doubt = wait?.unknown.length ? t(`audit.waits.${kind}.unknown`, { products: someNames(wait.unknown, t) }) : '';
  const { tone, icon, answer, why } = wait?.until
    ? {
        ...waitLooks[kind],
        answer: t('audit.waits.notUntil', { time: format.dateTime(wait.until) }),
        why: `${t('audit.waits.because', { product: wait.product })} ${doubt}`.trim(),
      }
    : doubt
      ? { ...unknownLook, answer: t('audit.unknown'), why: doubt }
      : { ...clearLook, answer: t('common.yes'), why: t('audit.waits.clear') };
  return (
    <Row gap="md" align="flex-start" role="group" aria-label={question}>
      <IconTile name={icon} tone={tone} />
      <Stack fill gap="none">
        <Text kind="small" colour="muted">
          {question}
        </Text>
        <Text kind="strong" tone={tone}>
          {answer}
        </Text>
        <Text kind="small" colour="soft">
          {why}
        </Text>
      </Stack>
    </Row>
  );
}
