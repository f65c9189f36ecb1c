import type { ActualVersion } from '../../../domain/records/spray-record';
import type { Lookup } from '../../../domain/rules/types';
import type { Correction } from '../../../domain/spray/revisions';
import { sprayFactText, type Voice } from './wording';

function valueText(
  version: ActualVersion,
  key: keyof ActualVersion,
  { find }: Pick<Lookup, 'find'>,
  voice: Voice,
): string {
  const { t, format } = voice;
  const named = (entity: 'season' | 'field' | 'operator' | 'asset', id: string | null) =>
    id ? [find(entity, id)?.name ?? t('audit.removed')] : [];
  switch (key) {
    case 'voided':
    case 'moreToDo':
      return version[key] ? t('common.yes') : t('common.no');
    case 'cancelReason':
    case 'title':
    case 'limitReason':
    case 'notes':
      return version[key];
    case 'seasonId':
      return named('season', version[key]).join();
    case 'fieldIds':
      return version[key].flatMap((id) => named('field', id)).join(', ');
    case 'appliedOn':
      return version[key] ? format.date(version[key]) : '';
    case 'treatedAreaHa':
      return version[key] ? format.area(version[key]) : '';
    case 'waterRateLha':
      return version[key] ? format.measure('waterRate', version[key]) : '';
    case 'photoKeys':
      return String(version[key].length);
    case 'assignments':
      return version[key]
        .flatMap(({ operatorId, assetId }) => [...named('operator', operatorId), ...named('asset', assetId)])
        .join(', ');
    case 'lines':
      return version[key]
        .map((line) => {
          const price = line.costUnit && `${format.money(line.costPerUnit ?? 0, 2)}/${format.unit(line.costUnit)}`;
          return [line.name, format.rate(line), price, line.overrideReason].filter(Boolean).join(' · ');
        })
        .join('\n');
    default:
      return sprayFactText(version, key, voice);
  }
}

/** A correction in words: what was done by whom, and each value before and after it. */
export function correctionText(correction: Correction, lookup: Pick<Lookup, 'find'>, voice: Voice) {
  const { before, after, changed, name } = correction;
  const deed = before.voided === after.voided ? 'corrected' : after.voided ? 'voided' : 'restored';
  return {
    title: voice.t(`audit.corrections.${deed}`, { name }),
    changes: changed
      .filter((key) => key !== 'voided')
      .map((key) => ({
        label: voice.t(`audit.facts.${key}`),
        before: valueText(before, key, lookup, voice),
        after: valueText(after, key, lookup, voice),
      }))
      .filter((change) => change.before !== change.after),
  };
}
