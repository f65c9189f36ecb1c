import { can } from '../permissions';
import { Refusal } from '../refusal';
import { seasonTag } from '../seasons';
import type { RecordRules } from './types';

export const memberRules: RecordRules<'member'> = { mayWrite: () => false };

const seasonsTag = (season: { farmId: string | null } | undefined) => `seasons:${season?.farmId}`;

const seasonal = ['field', 'job', 'fieldFinance', 'layer'] as const;

export const seasonRules: RecordRules<'season'> = {
  mayWrite: (actor) => can(actor.role, 'manageSeasons'),
  tags: (season) => [seasonsTag(season)],
  needs: (id, season, { find }) => (season ? [] : [seasonTag(id), seasonsTag(find('season', id))]),
  settle(season) {
    if (season.endDate < season.startDate) throw new Refusal('season_dates', 'A season cannot end before it starts.');
    return season;
  },
  checkDelete(season, { tagged }) {
    if (tagged('season', seasonsTag(season)).length < 2)
      throw new Refusal('last_season', 'A farm needs one season. Change this one’s name and dates instead.');
    if (seasonal.some((entity) => tagged(entity, seasonTag(season.id)).length))
      throw new Refusal('season_in_use', 'This season has fields, jobs or budgets, so it cannot be deleted.');
  },
};

export const operatorRules: RecordRules<'operator'> = { mayWrite: (actor) => can(actor.role, 'manageResources') };

export const assetRules: RecordRules<'asset'> = { mayWrite: (actor) => can(actor.role, 'manageResources') };
