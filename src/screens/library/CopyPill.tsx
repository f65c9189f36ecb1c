import { useTranslation } from 'react-i18next';
import type { Paper } from '../../../domain/library';
import { Pill } from '../../components/Pill';
import { copyLooks, useCopy } from './useCopy';

/** Marks papers that are on the device or on their way, and is nothing otherwise. */
export function CopyPill({ papers }: { papers: Paper[] }) {
  const { t } = useTranslation();
  const { state, fraction } = useCopy(papers);
  if (state === 'absent') return null;
  return <Pill {...copyLooks[state]} label={t(`library.copy.${state}`, { percent: Math.round(fraction * 100) })} />;
}
