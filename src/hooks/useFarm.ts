import { NavigationContext } from '@react-navigation/native';
import { createContext, startTransition, use, useCallback, useEffect, useMemo, useState } from 'react';
import type { Farm } from '../../domain/account';
import { todayIn } from '../../domain/dates';
import { sameItems } from '../../domain/lists';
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
  /** Has the farm's closed jobs read, and settles once they are. */
  history(): Promise<unknown>;
  can(ability: Ability): boolean;
  save<E extends Entity>(entity: E, draft: Draft<E>, onRival?: OutboxItem['onRival']): Promise<RecordOf<E>>;
  /** Saves many records with one redraw and one sync. */
  saveAll<E extends Entity>(entity: E, drafts: Draft<E>[]): Promise<unknown>;
  remove(entity: Entity, id: string): Promise<void>;
}

export const FarmContext = createContext<OpenFarm | null>(null);

export const useFarm = () => useProvided(FarmContext);

/**
 * Follows a few things in the open farm, and redraws when any of them is a new object. `select` must be memoised.
 * The user's own saves show at once. What sync brings is drawn as a transition, which gives way to typing.
 * A screen that is out of sight ignores changes, and catches up when it comes back.
 */
export function useWatched<T extends readonly unknown[]>(select: (view: FarmView) => T): T {
  const { view } = useFarm();
  const { workspace } = useSession();
  const screen = use(NavigationContext);
  const read = useCallback(() => select(view), [select, view]);
  const [held, hold] = useState(() => ({ read, items: read() }));
  const items = held.read === read ? held.items : read();
  if (held.read !== read) hold({ read, items });

  useEffect(() => {
    let latest = items;
    function catchUp() {
      if (screen?.isFocused() === false) return;
      const now = read();
      if (!sameItems(now, latest)) hold({ read, items: (latest = now) });
    }
    startTransition(catchUp);
    const stops = [
      workspace.state.subscribe(({ outbox }, before) =>
        outbox.length > before.outbox.length ? catchUp() : startTransition(catchUp),
      ),
      screen?.addListener('focus', catchUp),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [workspace, screen, read, items]);
  return items;
}

const useTableAsItStands = <E extends Entity>(entity: E) =>
  useWatched(useCallback((view: FarmView) => [view.table(entity)] as const, [entity]))[0];

/**
 * The open farm's records of one kind. The table is a new object whenever any of them changes.
 * For jobs it suspends until the history is read, so no total is ever worked out from part of them.
 */
export function useTable<E extends Entity>(entity: E) {
  const { history } = useFarm();
  if (entity === 'job') use(history());
  return useTableAsItStands(entity);
}

/** Every chain that has an open job, at once. Closed chains join the table once the history is read. */
export const useOpenChains = () => useTableAsItStands('job');

export const useToday = () => todayIn(useFarm().farm.timeZone);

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
