import { useTranslation } from 'react-i18next';
import type { Farm } from '../../../../domain/account';
import { byName } from '../../../../domain/search';
import { Blank } from '../../../components/Blank';
import { Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { ask, flash } from '../../../components/prompts';
import { Tick } from '../../../components/Tick';
import { useAction } from '../../../hooks/useAction';
import { useProfile, useSession } from '../../../hooks/useSession';

export function KeptFarmsScreen() {
  const { t } = useTranslation();
  const farms = useProfile((profile) => profile.memberships)
    .map(({ farm }) => farm)
    .sort(byName);
  return (
    <Page title={t('account.kept.title')}>
      {farms.length ? (
        <Panel icon="download-outline" title={t('account.kept.heading')} hint={t('account.kept.hint')}>
          <Stack gap="none">
            {farms.map((farm) => (
              <KeptTick key={farm.id} farm={farm} />
            ))}
          </Stack>
        </Panel>
      ) : (
        <Blank icon="home-outline" title={t('account.noFarms')} text={t('account.kept.none')} />
      )}
    </Page>
  );
}

function KeptTick({ farm: { id, name } }: { farm: Farm }) {
  const { t } = useTranslation();
  const { workspace, sync } = useSession();
  const kept = useProfile((profile) => !profile.switchedOff.includes(id));
  const here = useProfile((profile) => id in profile.syncedAt);

  async function switchOn() {
    await workspace.updateProfile({ switchedOff: workspace.profile.switchedOff.filter((other) => other !== id) });
    void sync.syncFarms([id]);
  }

  async function switchOff() {
    if (workspace.outbox.entries.some(({ item }) => item.farmId === id))
      return flash(t('account.kept.unsent', { name }), 'warning');
    const question = { title: t('account.kept.removeTitle', { name }), text: t('account.kept.removeText') };
    if (!(await ask({ ...question, confirm: t('common.remove'), icon: 'cloud-outline' }))) return;
    const { switchedOff, currentFarmId } = workspace.profile;
    await workspace.updateProfile({
      switchedOff: [...switchedOff, id],
      currentFarmId: currentFarmId === id ? null : currentFarmId,
    });
    // A pull that is under way would write the farm back.
    if (sync.state.getState().running) await sync.syncFarms([]);
    if (workspace.profile.switchedOff.includes(id)) await workspace.eraseFarm(id);
  }

  const [toggle] = useAction(kept ? switchOff : switchOn);
  const detail = t(!kept ? 'account.picker.notHere' : here ? 'account.kept.ready' : 'account.kept.waiting');
  return <Tick label={name} detail={detail} value={kept} onChange={() => toggle()} />;
}
