import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { ask, flash } from '../../components/prompts';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../hooks/useServices';
import { useOutbox, useSession } from '../../hooks/useSession';
import { fileSize } from '../library/file-size';
import { datedFileName } from './useDocuments';

/** Above this, someone on mobile data would want to be asked. */
const LARGE_BYTES = 50 * 1024 * 1024;

export function ArchivePanel() {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm } = useFarm();
  const { api } = useSession();
  const { files, serverUrl } = useServices();
  const online = useOnline();
  const unsent = useOutbox().filter(({ item }) => item.farmId === farm.id).length;

  async function download() {
    const route = `/farms/${farm.id}/archive`;
    const { mediaBytes } = await api.get<{ mediaBytes: number }>(`${route}/size`);
    if (mediaBytes > LARGE_BYTES) {
      const text = t('audit.archive.large', { size: fileSize(format, mediaBytes) });
      if (
        !(await ask({
          icon: 'archive-outline',
          title: t('audit.archive.title'),
          text,
          confirm: t('audit.archive.confirm'),
        }))
      )
        return;
      // The download cannot renew a token that lapsed while the question was open.
      await api.renew();
    }
    const headers = { Authorization: `Bearer ${api.accessToken}` };
    await files
      .shareDownload(
        datedFileName(`Fieldfare ${farm.name}`, farm.timeZone, 'zip'),
        serverUrl + route,
        headers,
        'application/zip',
      )
      .catch(() => flash(t('audit.archive.failed'), 'error'));
  }

  return (
    <Panel title={t('audit.archive.title')} icon="archive-outline" hint={t('audit.archive.hint')}>
      {!online && <Notice icon="cloud-offline-outline" text={t('common.needsConnection')} />}
      {online && unsent > 0 && <Notice tone="warning" text={t('audit.archive.unsent', { count: unsent })} />}
      <Button
        look="pale"
        icon="download-outline"
        label={t('audit.archive.download')}
        disabled={!online}
        onPress={download}
      />
    </Panel>
  );
}
