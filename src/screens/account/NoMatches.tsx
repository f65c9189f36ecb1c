import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';

export function NoMatches() {
  const { t } = useTranslation();
  return <Blank icon="search-outline" tone="neutral" title={t('common.noMatches')} text={t('account.tryFewerWords')} />;
}
