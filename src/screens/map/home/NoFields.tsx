import { useTranslation } from 'react-i18next';
import { Blank } from '../../../components/Blank';
import { OtherWays } from '../../fields/OtherWays';

export function NoFields() {
  const { t } = useTranslation();
  return (
    <Blank icon="map-outline" title={t('map.empty')} text={t('map.emptyText')}>
      <OtherWays />
    </Blank>
  );
}
