import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { actorOf } from '../../domain/account';
import { can } from '../../domain/permissions';
import { once } from '../../domain/remembered';
import { Blank, Busy } from '../components/Blank';
import { Button } from '../components/Button';
import { useCrash } from '../hooks/useCrash';
import { FarmContext, type OpenFarm } from '../hooks/useFarm';
import { useSession, useUser } from '../hooks/useSession';
import { explainProblem } from '../i18n/explain';
import { Navigator } from './Navigator';
import { openFarmScreens } from './screens';

/** Shows a farm's screens once all of its records are on the device. */
export function FarmRoot({ farmId }: { farmId: string }) {
  const { workspace, editor } = useSession();
  const user = useUser();
  const crash = useCrash();
  const view = useStore(workspace.state, () => workspace.view(farmId));
  const whole = useStore(workspace.state, () => view?.replica.whole);
  const farm = useStore(workspace.state, () => view?.standing.farm);
  const role = useStore(workspace.state, () => view?.standing.actor.role);
  useEffect(() => {
    if (!view) workspace.loadCurrent(farmId).catch(crash);
  }, [workspace, farmId, view, crash]);

  const history = useMemo(() => view && once(() => workspace.whenComplete(view.farmId)), [workspace, view]);

  const open = useMemo((): OpenFarm | undefined => {
    if (!view || !history || !farm || !role) return undefined;
    return {
      view,
      history,
      farm,
      actor: actorOf(user, role),
      can: (ability) => can(role, ability),
      save: (entity, draft, onRival) => editor.save(farm.id, entity, draft, onRival),
      saveAll: (entity, drafts) => editor.saveAll(farm.id, entity, drafts),
      remove: (entity, id) => editor.remove(farm.id, entity, id),
    };
  }, [view, history, farm, role, user, editor]);

  if (!open) return <Busy />;
  if (!whole) return <FirstDownload farmId={farmId} name={open.farm.name} />;
  return (
    <FarmContext value={open}>
      <Navigator screens={openFarmScreens} first="Home" />
    </FarmContext>
  );
}

function FirstDownload({ farmId, name }: { farmId: string; name: string }) {
  const { t } = useTranslation();
  const { workspace, sync } = useSession();
  const { online, problem } = useStore(sync.state);
  useEffect(() => void sync.syncFarms([farmId]), [sync, farmId]);

  if (online && !problem) return <Busy text={t('sync.downloading', { name })} />;
  return (
    <Blank
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('sync.notDownloaded', { name })}
      text={online && problem ? explainProblem(problem) : t('sync.notDownloadedText')}
    >
      <Button label={t('common.tryAgain')} onPress={() => sync.syncAll()} />
      <Button
        look="plain"
        label={t('sync.otherFarm')}
        onPress={() => workspace.updateProfile({ currentFarmId: null })}
      />
    </Blank>
  );
}
