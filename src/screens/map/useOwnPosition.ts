import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bounds } from '../../../domain/geometry/boundary';
import { planeAround } from '../../../domain/geometry/plane';
import type { Position } from '../../../domain/records/parts';
import { ask, flash } from '../../components/prompts';
import { useServices } from '../../hooks/useServices';
import type { Fix } from '../../services/map';

const SURROUNDINGS_M = 300;

export function surroundings(position: Position, reachM = SURROUNDINGS_M): Bounds {
  const { toPosition } = planeAround(position);
  return [...toPosition([-reachM, -reachM]), ...toPosition([reachM, reachM])];
}

/** The user's position while the screen is in front, if they have allowed it. Only `locate` ever prompts. */
export function useOwnPosition(wanted = true) {
  const { t } = useTranslation();
  const { location } = useServices();
  const focused = useIsFocused() && wanted;
  const [allowed, setAllowed] = useState(false);
  const [self, setSelf] = useState<Fix | null>(null);

  useEffect(() => {
    if (focused) void location.access().then((access) => setAllowed(access === 'precise'));
  }, [location, focused]);
  useEffect(
    () => (allowed && focused ? location.watch('show', setSelf, () => setAllowed(false)) : undefined),
    [location, allowed, focused],
  );

  /** Gives the ground around the user, or says why it cannot. */
  async function locate(): Promise<Bounds | undefined> {
    const access = await location.request();
    setAllowed(access === 'precise');
    if (access !== 'precise') {
      const title = t(`map.location.${access}`);
      if (!location.openSettings) return void flash(`${title}. ${t('map.location.browserSteps')}`, 'warning');
      const question = { title, text: t(`map.location.${access}Help`), confirm: t('map.location.openSettings') };
      if (await ask({ ...question, icon: 'locate-outline' })) await location.openSettings();
      return undefined;
    }
    const fix = self ?? (await location.current());
    if (!fix) return void flash(t('map.location.noFix'), 'warning');
    return surroundings(fix.position);
  }

  return { self: allowed && wanted ? self : null, locate };
}
