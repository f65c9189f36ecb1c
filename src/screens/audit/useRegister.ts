import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applicationsIn, registerRows, type RegisterFilter } from '../../../domain/reports/register';
import { missingFacts } from '../../../domain/spray/record';
import { useFarm, useSeason, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { joined } from './papers/desk';
import { registerCsv } from './papers/register-csv';
import { registerPaper } from './papers/register-paper';
import { useDocuments } from './useDocuments';
import { useLookup } from './useLookup';

/** The spray register under a filter, which starts at the season that the user is looking at. */
export function useRegister() {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm } = useFarm();
  const { season } = useSeason();
  const jobs = useTable('job');
  const lookup = useLookup();
  const { sharePdf, shareCsv } = useDocuments();
  const [filter, setFilter] = useState<RegisterFilter>({
    seasonId: season?.id ?? null,
    from: null,
    to: null,
    fieldId: null,
    productId: null,
    order: 'date',
  });

  const { applications, latestFirst, incomplete, undecided } = useMemo(() => {
    const oldestFirst = applicationsIn(jobs.counted(), filter);
    const reversed = [...oldestFirst].reverse();
    const turnedDown = jobs.all().filter(({ id }) => ['conflict', 'failed'].includes(jobs.syncState(id)));
    return {
      applications: oldestFirst,
      latestFirst: reversed,
      incomplete: reversed.filter((actual) => missingFacts(actual, lookup)?.length),
      undecided: applicationsIn(turnedDown, filter).length,
    };
  }, [jobs, lookup, filter]);

  const { seasonId, from, to, fieldId, productId } = filter;
  const scope =
    joined([
      seasonId && lookup.find('season', seasonId)?.name,
      from && t('audit.register.since', { date: format.date(from) }),
      to && t('audit.register.until', { date: format.date(to) }),
      fieldId && lookup.find('field', fieldId)?.name,
      productId &&
        (
          lookup.find('product', productId) ??
          applications[0]?.lines.find((line) => line.productId === productId)?.product
        )?.name,
    ]) || t('audit.register.allSeasons');
  const name = `${t('audit.register.title')} ${farm.name}`;
  const rows = () => registerRows(applications, filter, lookup);

  return {
    filter,
    setFilter,
    scope,
    latestFirst,
    incomplete,
    undecided,
    sharePdf: () => sharePdf(name, (desk) => registerPaper({ rows: rows(), scope, undecided }, desk)),
    shareCsv: () => shareCsv(name, (desk) => registerCsv(rows(), desk)),
  };
}
