import { can } from '../permissions';
import { Refusal } from '../refusal';
import type { RecordRules } from './types';

export const memberRules: RecordRules<'member'> = { mayWrite: () => false };

export const seasonRules: RecordRules<'season'> = {
  mayWrite: (actor) => can(actor.role, 'manageSeasons'),
  settle(season) {
    if (season.endDate < season.startDate) throw new Refusal('season_dates', 'A season cannot end before it starts.');
    return season;
  },
};

export const operatorRules: RecordRules<'operator'> = { mayWrite: (actor) => can(actor.role, 'manageResources') };

export const assetRules: RecordRules<'asset'> = { mayWrite: (actor) => can(actor.role, 'manageResources') };
