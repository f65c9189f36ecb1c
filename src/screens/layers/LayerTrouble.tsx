import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { isUnreachable } from '../../http/client';
import { explain } from '../../i18n/explain';

/** Why a layer's files did not open. */
export function LayerTrouble({ error, retry }: { error: unknown; retry(): void }) {
  const { t } = useTranslation();
  const offline = isUnreachable(error);
  return (
    <Notice tone={offline ? 'warning' : 'error'} text={offline ? t('layers.notDownloaded') : explain(error)}>
      <Button look="pale" label={t('common.tryAgain')} onPress={retry} />
    </Notice>
  );
}
