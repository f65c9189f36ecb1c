import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { TabStrip } from '../../components/TabStrip';
import { Text } from '../../components/Text';
import { useFarm } from '../../hooks/useFarm';
import { ApplicationCard } from './ApplicationCard';
import { RegisterFilterSheet } from './RegisterFilterSheet';
import { useRegister } from './useRegister';

export function RegisterScreen() {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const { filter, setFilter, scope, latestFirst, incomplete, undecided, sharePdf, shareCsv } = useRegister();
  const [tab, setTab] = useState<'all' | 'incomplete'>('all');
  const [filtering, setFiltering] = useState(false);
  const any = latestFirst.length > 0;

  const controls = (
    <>
      <Row>
        <Stack fill gap="none">
          <Text kind="strong" numberOfLines={2}>
            {scope}
          </Text>
          <Text kind="small" colour="soft">
            {t(`audit.register.sharedBy.${filter.order}`)}
          </Text>
        </Stack>
        <Button
          look="pale"
          icon="options-outline"
          label={t('audit.register.filter')}
          onPress={() => setFiltering(true)}
        />
      </Row>
      {undecided > 0 && (
        <Notice
          tone="warning"
          title={t('audit.register.undecided', { count: undecided })}
          text={t('audit.register.undecidedText')}
        />
      )}
      {any && (
        <TabStrip
          value={tab}
          onChange={setTab}
          tabs={[
            { value: 'all', label: t('audit.register.all'), count: latestFirst.length },
            { value: 'incomplete', label: t('audit.register.incomplete'), count: incomplete.length },
          ]}
        />
      )}
    </>
  );
  const footer = (
    <>
      <Button fill look="pale" label={t('audit.shareCsv')} disabled={!any} onPress={shareCsv} />
      <Button fill label={t('audit.sharePdf')} disabled={!any} onPress={sharePdf} />
    </>
  );

  return (
    <Page body="list" title={t('audit.register.title')} subtitle={farm.name} footer={footer}>
      <CardList
        controls={controls}
        items={tab === 'all' ? latestFirst : incomplete}
        keyOf={(actual) => actual.id}
        render={(actual) => <ApplicationCard actual={actual} />}
        empty={
          any ? (
            <Blank
              icon="checkmark-done-outline"
              tone="success"
              title={t('audit.register.allComplete')}
              text={t('audit.register.allCompleteText')}
            />
          ) : (
            <Blank icon="clipboard-outline" title={t('audit.register.empty')} text={t('audit.register.emptyText')} />
          )
        }
      />
      {filtering && <RegisterFilterSheet filter={filter} onChange={setFilter} onClose={() => setFiltering(false)} />}
    </Page>
  );
}
