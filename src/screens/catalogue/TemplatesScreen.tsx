import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../../domain/records';
import { byName, matcher } from '../../../domain/search';
import { Blank } from '../../components/Blank';
import { Button, FloatingButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { IconFact } from '../../components/Fact';
import { ListCard } from '../../components/ListCard';
import { Page } from '../../components/Page';
import { Pill, SyncPill } from '../../components/Pill';
import { SearchBox } from '../../components/TextBox';
import { useFarm, useTable } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { stageLooks } from '../jobs/JobCard';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayEdit = useFarm().can('editTemplates');
  const table = useTable('template');
  const [query, setQuery] = useState('');
  const all = useMemo(() => [...table.all()].sort(byName), [table]);
  const matches = matcher(query);
  const shown = all.filter(({ name, lines }) => matches([name, ...lines.map((line) => line.productName)].join(' ')));

  return (
    <Page
      body="list"
      title={t('catalogue.templates')}
      floating={
        mayEdit && (
          <FloatingButton label={t('catalogue.template.new')} onPress={() => navigation.navigate('TemplateEditor')} />
        )
      }
    >
      <CardList
        items={shown}
        keyOf={(template) => template.id}
        render={(template) => <TemplateCard template={template} />}
        controls={
          all.length > 0 && <SearchBox label={t('catalogue.template.search')} value={query} onChange={setQuery} />
        }
        empty={
          all.length ? (
            <Blank icon="search-outline" title={t('common.noMatches')} text={t('catalogue.noMatchesText')} />
          ) : (
            <Blank
              icon="copy-outline"
              title={t('catalogue.template.emptyTitle')}
              text={t(mayEdit ? 'catalogue.template.emptyText' : 'catalogue.template.emptyReadOnly')}
            />
          )
        }
      />
    </Page>
  );
}

function TemplateCard({ template }: { template: Template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { can, actor } = useFarm();
  const products = useTable('product');
  const { id: templateId, name, stage, lines, sharedWithOrg } = template;
  const mix = lines.map((line) => `${products.get(line.productId)?.name ?? line.productName} · ${format.rate(line)}`);
  return (
    <ListCard
      {...stageLooks[stage]}
      title={name}
      subtitle={mix.join('\n') || template.notes}
      onPress={can('editTemplates') ? () => navigation.navigate('TemplateEditor', { templateId }) : undefined}
      aside={
        can('recommend') && (
          <Button
            look="pale"
            label={t('catalogue.template.use')}
            onPress={() => navigation.navigate('JobEditor', { templateId })}
          />
        )
      }
    >
      <Pill label={t(`common.stages.${stage}`)} tone={stageLooks[stage].tone} />
      {sharedWithOrg ? (
        <Pill icon="people-outline" tone="primary" label={t('catalogue.template.shared')} />
      ) : (
        <Pill icon="lock-closed-outline" label={t('catalogue.template.private')} />
      )}
      <SyncPill state={useTable('template').syncState(templateId)} />
      {template.authorId !== actor.userId && <IconFact icon="person-outline" text={template.authorName} />}
    </ListCard>
  );
}
