import { useTranslation } from 'react-i18next';
import type { RateCheck } from '../../../domain/records/job';
import { Pill } from '../../components/Pill';

const looks = {
  ok: { tone: 'success', icon: 'checkmark-circle-outline' },
  below: { tone: 'warning', icon: 'arrow-down-circle-outline' },
  above: { tone: 'error', icon: 'alert-circle-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
} as const;

export function RateCheckPill({ check }: { check: RateCheck }) {
  const { t } = useTranslation();
  return <Pill label={t(`catalogue.check.${check}`)} {...looks[check]} />;
}
