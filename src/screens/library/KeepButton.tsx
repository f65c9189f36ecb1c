import { useTranslation } from 'react-i18next';
import type { Paper } from '../../../domain/library';
import { IconButton } from '../../components/Button';
import { ask } from '../../components/prompts';
import { useSession } from '../../hooks/useSession';
import { colours } from '../../theme';
import { useCopy } from './useCopy';

/** Downloads papers for use offline, or takes them off the device again. */
export function KeepButton({ name, papers }: { name: string; papers: Paper[] }) {
  const { t } = useTranslation();
  const { copies } = useSession().media;
  const { state } = useCopy(papers);

  async function release() {
    const question = { title: t('library.removeTitle'), text: t('library.removeText', { name }) };
    if (await ask({ ...question, confirm: t('common.remove'), icon: 'cloud-offline-outline' }))
      await copies.release(papers);
  }
  return state === 'absent' ? (
    <IconButton
      icon="download-outline"
      label={t('library.downloadNamed', { name })}
      onPress={() => copies.keep(papers)}
    />
  ) : (
    <IconButton
      icon="close-circle-outline"
      colour={colours.muted}
      label={t('library.removeNamed', { name })}
      onPress={release}
    />
  );
}
