import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { Busy } from '../components/Blank';
import { useCrash } from '../hooks/useCrash';
import { useGate } from '../hooks/useServices';
import { SessionContext, useProfile, useUser } from '../hooks/useSession';
import { useSyncSchedule } from '../hooks/useSyncSchedule';
import { i18n, localeFor } from '../i18n';
import { useInvitationLink } from '../screens/account/invitation-link';
import { useLayersOffline } from '../screens/layers/useLayersOffline';
import { useOfflineCopies } from '../screens/library/useOfflineCopies';
import { useNotifications } from '../screens/notifications/useNotifications';
import { useControllerFilesOffline } from '../screens/precision/useControllerFilesOffline';
import { usePhotosOffline } from '../screens/scouting/usePhotosOffline';
import { FarmRoot } from './FarmRoot';
import { Navigator } from './Navigator';
import { accountScreens, signedOutScreens } from './screens';

/** The session is opened while the fonts load. */
export function Root({ hasFonts }: { hasFonts: boolean }) {
  const gate = useGate();
  const state = useStore(gate.state);
  const crash = useCrash();
  useEffect(() => {
    if (state.status === 'opening') gate.resume().catch(crash);
  }, [gate, state.status, crash]);

  if (!hasFonts) return null;
  if (state.status === 'opening') return <Busy />;
  if (state.status === 'signedOut') return <Navigator screens={signedOutScreens} first="SignIn" />;
  return (
    <SessionContext value={state.session}>
      <SignedIn />
    </SessionContext>
  );
}

function SignedIn() {
  const { locale } = useUser();
  const [{ languageTag }] = useLocales();
  const farmId = useProfile((profile) => profile.currentFarmId);
  useLayoutEffect(() => void i18n.changeLanguage(localeFor(locale, languageTag)), [locale, languageTag]);
  useSyncSchedule();
  useNotifications();
  useInvitationLink();
  useOfflineCopies();
  useLayersOffline();
  useControllerFilesOffline();
  usePhotosOffline();
  return farmId ? <FarmRoot key={farmId} farmId={farmId} /> : <Navigator screens={accountScreens} first="Farms" />;
}
