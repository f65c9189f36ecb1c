import { useCalendars, useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../../domain/account';
import { normaliseEmail } from '../../../../domain/account-input';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { flash } from '../../../components/prompts';
import { Tick } from '../../../components/Tick';
import { useForm } from '../../../hooks/useForm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { openFarm } from '../../../navigation/open-farm';
import { EmailBox, emailError } from '../../account/boxes';
import { useServerChange } from '../../account/useServerChange';
import { FarmFields } from './FarmFields';
import { useFarmForm } from './useFarmForm';

export function NewFarmScreen() {
  const { t } = useTranslation();
  const { workspace } = useSession();
  const { user, memberships } = workspace.profile;
  const change = useServerChange();
  const [{ currencyCode }] = useLocales();
  const [{ timeZone }] = useCalendars();
  const { newId } = useServices();
  const [id] = useState(() => newId());
  const form = useFarmForm({
    name: '',
    location: null,
    timeZone,
    currency: memberships[0]?.farm.currency ?? currencyCode,
  });
  const client = useForm({ handOver: false, email: '' }, ({ handOver, email }) => ({
    email: handOver && (normaliseEmail(email) === user.email ? t('farm.client.notYourself') : emailError(t, email)),
  }));
  const release = useLeaveGuard(form.changed || client.changed);

  async function create() {
    if (![form.validate(), client.validate()].every(Boolean)) return;
    await change('POST', '/farms', { id, ...form.payload() });
    if (client.values.handOver) {
      const { email } = await change<Invitation>('POST', `/farms/${id}/invitations`, {
        ...client.values,
        role: 'manager',
      });
      flash(t('account.invite.sent', { email }));
    }
    release();
    await openFarm(workspace, id);
  }

  return (
    <Page title={t('farm.new')} footer={<Button fill label={t('farm.create')} onPress={create} />}>
      <FarmFields form={form}>
        <Tick label={t('farm.client.tick')} detail={t('farm.client.detail')} {...client.bind('handOver')} />
        {client.values.handOver && (
          <EmailBox autoComplete="off" hint={t('farm.client.emailHint')} {...client.bind('email')} />
        )}
      </FarmFields>
    </Page>
  );
}
