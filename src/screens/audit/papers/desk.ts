import type { Farm } from '../../../../domain/account';
import type { Paper } from '../../../../domain/reports/paper';
import type { Lookup } from '../../../../domain/rules/types';
import type { Voice } from '../wording';

/** Everything that a document is written from. */
export interface Desk extends Voice {
  farm: Farm;
  lookup: Lookup;
  author: string;
  now: Date;
}

export const NOTHING = '–';

export const joined = (parts: (string | null | undefined | false)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

/** What every document has in common. */
export const letterhead = ({ t, format, farm, author, now }: Desk) =>
  ({
    language: format.locale,
    size: format.unitSystem === 'imperial' ? 'Letter' : 'A4',
    footer: t('audit.paper.footer', { farm: farm.name, author, time: format.dateTime(now), zone: farm.timeZone }),
    pageLabel: (page, pages) => t('audit.paper.page', { page, pages }),
  }) satisfies Partial<Paper>;

export const rounded = (value: number | null | undefined, decimals: number) =>
  typeof value === 'number' ? Number(value.toFixed(decimals)) : null;
