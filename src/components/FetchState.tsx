import { useTranslation } from 'react-i18next';
import type { Fetched } from '../hooks/useFetched';
import { isUnreachable } from '../http/client';
import { explain } from '../i18n/explain';
import { Busy } from './Blank';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says why something from the server is missing or stale, and is nothing when it is neither. */
export function FetchState({ of: { data, error, reload } }: { of: Fetched<unknown> }) {
  const { t } = useTranslation();
  if (!error) return data ? null : <Busy />;
  const looks = isUnreachable(error)
    ? ({ tone: 'warning', icon: 'cloud-offline-outline', text: t('common.needsConnection') } as const)
    : ({ tone: 'error', text: explain(error) } as const);
  return (
    <Notice {...looks}>
      <Button look="pale" label={t('common.tryAgain')} onPress={reload} />
    </Notice>
  );
}
