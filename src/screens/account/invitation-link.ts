import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import type { Invitation } from '../../../domain/account';
import { flash } from '../../components/prompts';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { callServer } from '../../http/client';
import { i18n } from '../../i18n';
import { explain } from '../../i18n/explain';
import type { Workspace } from '../../store/workspace';

const FOLLOWED = 'followedInvitation';

/** The address that opened the app stays the same afterwards, so following it is remembered. */
let followed = false;

async function linkedId() {
  return followed ? undefined : /#invitation=([0-9a-f-]{36})/.exec((await Linking.getInitialURL()) ?? '')?.[1];
}

const lookUp = (serverUrl: string, id: string) => callServer<Invitation>(serverUrl, { url: `/invitations/${id}` });

/** The invitation whose link opened the app, for someone who has yet to sign in. */
export function useLinkedInvitation() {
  const { serverUrl } = useServices();
  const [found, setFound] = useState<{ invitation?: Invitation; error?: unknown }>({});
  useEffect(() => {
    linkedId()
      .then(async (id) => id && setFound({ invitation: await lookUp(serverUrl, id) }))
      .catch((error: unknown) => setFound({ error }));
  }, [serverUrl]);
  return found;
}

async function follow(serverUrl: string, workspace: Workspace) {
  const id = await linkedId();
  if (!id) return;
  if (id !== (await workspace.shelf.recall(FOLLOWED))) {
    const { email } = await lookUp(serverUrl, id);
    if (email !== workspace.profile.user.email)
      return flash(i18n.t('account.invited.someoneElse', { email }), 'warning');
    await workspace.shelf.keep(FOLLOWED, id);
    await workspace.updateProfile({ currentFarmId: null });
  }
  followed = true;
}

/** Takes a signed-in user who opened an invitation's link to the farm picker, where it waits for their answer. */
export function useInvitationLink() {
  const { serverUrl } = useServices();
  const { workspace } = useSession();
  useEffect(() => {
    follow(serverUrl, workspace).catch((error: unknown) => flash(explain(error), 'warning'));
  }, [serverUrl, workspace]);
}
