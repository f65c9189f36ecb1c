import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

const WELL_COVERED = 0.95;

/** Warns of a file that was drawn for some other ground. */
export function CoverageNotice({ coverage, field }: { coverage: number | null; field: string }) {
  const { t } = useTranslation();
  if (coverage === null || coverage >= WELL_COVERED) return null;
  const percent = Math.round(coverage * 100);
  const text = coverage ? t('precision.partCovered', { percent, field }) : t('precision.offField', { field });
  return <Notice tone="warning" text={text} />;
}
