import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Farm } from '../../domain/account';
import { dateIn } from '../../domain/dates';
import type { Ability, Actor } from '../../domain/permissions';
import type { Entity, RecordOf } from '../../domain/records';
import { currentSeason } from '../../domain/seasons';
import type { Draft } from '../store/editor';
import type { FarmView } from '../store/farm-view';
import type { OutboxItem } from '../store/outbox';
import { useProvided } from './useServices';
import { useProfile, useSession } from './useSession';

/** The open farm. Screens that can reach it can rely on its records being whole. */
export interface OpenFarm {
  farm: Farm;
  actor: Actor;
  view: FarmView;
  /** Settles once the farm's closed jobs have been read. */
  history: Promise<unknown>;
  can(ability: Ability): boolean;
  save<E extends Entity>(entity: E, draft: Draft<E>, onRival?: OutboxItem['onRival']): Promise<RecordOf<E>>;
  /** Saves many records with one redraw and one sync. */
  saveAll<E extends Entity>(entity: E, drafts: Draft<E>[]): Promise<unknown>;
  remove(entity: Entity, id: string): Promise<void>;
}

export const FarmContext = createContext<OpenFarm | null>(null);

export const useFarm = () => useProvided(FarmContext);

/** A screen that is out of sight ignores changes, and catches up when it comes back. */
function useTableAsItStands<E extends Entity>(entity: E) {
  const { view } = useFarm();
  const { workspace } = useSession();
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        workspace.state.subscribe(() => screen?.isFocused() !== false && onChange()),
        screen?.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [workspace, screen],
  );
  return useSyncExternalStore(subscribe, () => view.table(entity));
}

/**
 * The open farm's records of one kind. The table is a new object whenever any of them changes.
 * For jobs it suspends until the history is read, so no total is ever worked out from part of them.
 */
export function useTable<E extends Entity>(entity: E) {
  const { history } = useFarm();
  if (entity === 'job') use(history);
  return useTableAsItStands(entity);
}

/** Every chain that has an open job, at once. Closed chains join the table a moment later. */
export const useOpenChains = () => useTableAsItStands('job');

export const useToday = () => dateIn(useFarm().farm.timeZone);

/** The season that the user is looking at, which is the current one until they choose another. */
export function useSeason() {
  const { workspace } = useSession();
  const { farm } = useFarm();
  const table = useTable('season');
  const today = useToday();
  const chosenId = useProfile((profile) => profile.seasonByFarm[farm.id]);
  return useMemo(
    () => ({
      season: table.get(chosenId) ?? currentSeason(table.all(), today),
      seasons: [...table.all()].sort((a, b) => b.startDate.localeCompare(a.startDate)),
      chooseSeason(seasonId: string) {
        // Choosing the current season is not remembered, so the app moves on when the next one starts.
        const { [farm.id]: _before, ...others } = workspace.profile.seasonByFarm;
        const isCurrent = seasonId === currentSeason(table.all(), today)?.id;
        return workspace.updateProfile({ seasonByFarm: isCurrent ? others : { ...others, [farm.id]: seasonId } });
      },
    }),
    [workspace, farm.id, table, chosenId, today],
  );
}
