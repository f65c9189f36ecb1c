import { useState, type ComponentProps, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ability } from '../../../../domain/permissions';
import type { RecordOf } from '../../../../domain/records';
import { byName, matcher } from '../../../../domain/search';
import { Blank } from '../../../components/Blank';
import { FloatingButton } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import type { IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Layout';
import { ListCard } from '../../../components/ListCard';
import { Page } from '../../../components/Page';
import { Pill, SyncPill } from '../../../components/Pill';
import { SearchBox } from '../../../components/TextBox';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { NoMatches } from '../../account/NoMatches';
import { SyncNotice } from '../../sync/SyncNotice';

export type SetupEntity = 'season' | 'operator' | 'asset';

export interface EditorProps<E extends SetupEntity> {
  /** Absent for a new one. */
  record?: RecordOf<E>;
  onClose(): void;
}

interface Props<E extends SetupEntity> {
  entity: E;
  icon: IconName;
  ability: Ability;
  /** By name, unless this is given. */
  order?(a: RecordOf<E>, b: RecordOf<E>): number;
  describe(record: RecordOf<E>): {
    details: (string | false | null | undefined)[];
    icon?: IconName;
    pill?: ComponentProps<typeof Pill> | false;
  };
  Editor: ComponentType<EditorProps<E>>;
}

const SEARCH_FROM = 7;

/** A farm's seasons, operators or assets. Those who may change them open each in a sheet. */
export function SetupList<E extends SetupEntity>({
  entity,
  icon,
  ability,
  order = byName,
  describe,
  Editor,
}: Props<E>) {
  const { t } = useTranslation();
  const { farm, can } = useFarm();
  const table = useTable(entity);
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState<{ record?: RecordOf<E> }>();
  const words: `farm.${SetupEntity}` = `farm.${entity}`;
  const matches = matcher(query);
  const rows = [...table.all()]
    .sort(order)
    .map((record) => {
      const { details, ...looks } = describe(record);
      return { record, subtitle: details.filter(Boolean).join(' · '), ...looks };
    })
    .filter(({ record, subtitle }) => matches(`${record.name} ${subtitle}`));

  return (
    <Page
      title={t(`${words}.title`)}
      subtitle={farm.name}
      body="list"
      floating={can(ability) && <FloatingButton label={t(`${words}.new`)} onPress={() => setEditing({})} />}
    >
      <CardList
        items={rows}
        keyOf={({ record }) => record.id}
        controls={
          (!!query || table.all().length >= SEARCH_FROM) && (
            <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
          )
        }
        render={({ record, pill, ...looks }) => (
          <Stack gap="xs">
            <ListCard
              icon={icon}
              title={record.name}
              onPress={can(ability) ? () => setEditing({ record }) : undefined}
              {...looks}
            >
              {(pill || table.syncState(record.id) !== 'synced') && (
                <>
                  {pill && <Pill {...pill} />}
                  <SyncPill state={table.syncState(record.id)} />
                </>
              )}
            </ListCard>
            <SyncNotice recordId={record.id} />
          </Stack>
        )}
        empty={
          query ? (
            <NoMatches />
          ) : (
            <Blank
              icon={icon}
              title={t(`${words}.none`)}
              text={t(can(ability) ? `${words}.noneText` : 'farm.askManager')}
            />
          )
        }
      />
      {editing && <Editor record={editing.record} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
