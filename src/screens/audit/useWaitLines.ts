import { useTranslation } from 'react-i18next';
import type { Restriction, WaitKind } from '../../../domain/spray/restrictions';
import { useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useRestrictions } from './useRestrictions';
import { someNames } from './wording';

const LINES_SHOWN = 5;

/** Puts the waits on some fields into words. Each text is empty when there is nothing to say. */
export function useWaitLines() {
  const { t } = useTranslation();
  const format = useFormat();
  const fields = useTable('field');
  const restrictions = useRestrictions();

  const restricted = (fieldIds: string[]) =>
    fields.pick(fieldIds).flatMap(({ id, name }): (Restriction & { name: string })[] => {
      const restriction = restrictions.get(id);
      return restriction ? [{ name, ...restriction }] : [];
    });

  return {
    /** One line for each field, the longest wait first. */
    inForce(fieldIds: string[], kind: WaitKind): string {
      const waits = restricted(fieldIds)
        .flatMap(({ name, [kind]: { until, product } }) => (until ? { name, until, product } : []))
        .sort((a, b) => b.until.localeCompare(a.until));
      const lines = waits
        .slice(0, LINES_SHOWN)
        .map(({ name, until, product }) => t('audit.waits.line', { name, product, time: format.dateTime(until) }));
      const rest = waits.slice(LINES_SHOWN).map(({ name }) => name);
      return [...lines, ...(rest.length ? [t('audit.waits.also', { names: someNames(rest, t) })] : [])].join('\n');
    },
    unknownEntry(fieldIds: string[]): string {
      const doubtful = restricted(fieldIds).filter(({ entry }) => entry.unknown.length);
      if (!doubtful.length) return '';
      return t('audit.waits.unknownOn', {
        names: someNames(
          doubtful.map(({ name }) => name),
          t,
        ),
        products: someNames([...new Set(doubtful.flatMap(({ entry }) => entry.unknown))], t),
      });
    },
  };
}
