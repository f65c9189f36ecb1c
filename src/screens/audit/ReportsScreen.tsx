import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFarm } from '../../hooks/useFarm';
import { ArchivePanel } from './ArchivePanel';
import { MarginReportPanel } from './MarginReportPanel';

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { farm, can } = useFarm();
  return (
    <Page title={t('audit.reports')} subtitle={farm.name}>
      <Panel title={t('audit.register.title')} icon="clipboard-outline" hint={t('audit.register.hint')}>
        <Button label={t('audit.register.open')} onPress={() => navigation.navigate('SprayRegister')} />
      </Panel>
      {can('seeMoney') && <MarginReportPanel />}
      {can('exportFarm') && <ArchivePanel />}
    </Page>
  );
}
