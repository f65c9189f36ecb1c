import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { totalAreaHa } from '../../../../domain/lists';
import { byName, matcher } from '../../../../domain/search';
import { cropIn } from '../../../../domain/seasons';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Stack } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { SearchBox } from '../../../components/TextBox';
import { Tick, toggled } from '../../../components/Tick';
import { useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme';
import { FieldsMap } from '../../map/FieldsMap';
import { fieldSummary } from '../fieldSummary';

interface Props {
  value: string[];
  onChange(fieldIds: string[]): void;
  /** The fields to offer, if not all that are in use. */
  among?: string[];
  single: boolean;
  seasonId: string;
  onClose(): void;
}

const views = ['list', 'map'] as const;

/** Chooses fields from a list that is searched by name or crop, or by tapping them on the map. */
export function FieldPicker({ value, onChange, among, single, seasonId, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const table = useTable('field');
  const [view, setView] = useState<(typeof views)[number]>('list');
  const [query, setQuery] = useState('');
  const fields = useMemo(
    () => (among ? table.pick(among) : table.all().filter((field) => field.status !== 'archived')).sort(byName),
    [table, among],
  );
  const found = useMemo(() => {
    const matches = matcher(query);
    return fields.filter((field) => matches(`${field.name} ${cropIn(field, seasonId) ?? ''}`));
  }, [fields, query, seasonId]);

  const chosen = new Set(value);
  const foundIds = new Set(found.map((field) => field.id));
  const toggle = (id: string) => onChange(single ? [id] : toggled(value, id));
  const toggleFound = (on: boolean) =>
    onChange(on ? [...new Set([...value, ...foundIds])] : value.filter((id) => !foundIds.has(id)));
  const areaHa = totalAreaHa(table.pick(value));
  const tabs = views.map((each) => ({ value: each, label: t(`jobs.picker.${each}`) }));

  return (
    <Sheet
      tall
      title={t('jobs.chooseFields')}
      onClose={onClose}
      footer={
        <>
          <Stack fill gap="none" role="status" style={styles.tally}>
            <Text kind="strong">{t('jobs.fieldCount', { count: value.length })}</Text>
            <Text kind="small" colour="soft">
              {format.area(areaHa)}
            </Text>
          </Stack>
          <Button fill label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Stack style={[styles.views, view === 'map' && styles.aboveMap]}>
        <TabStrip tabs={tabs} value={view} onChange={setView} />
      </Stack>
      {view === 'map' ? (
        <FieldsMap fields={fields} chosenIds={value} onPressField={toggle} />
      ) : (
        <CardList
          controls={
            <>
              <SearchBox label={t('jobs.picker.search')} value={query} onChange={setQuery} />
              {!single && found.length > 1 && (
                <Tick
                  label={t('jobs.picker.all', { total: found.length })}
                  value={found.every((field) => chosen.has(field.id))}
                  onChange={toggleFound}
                />
              )}
            </>
          }
          items={found}
          keyOf={(field) => field.id}
          render={(field) => (
            <Tick
              role={single ? 'radio' : 'checkbox'}
              label={field.name}
              detail={fieldSummary(format, field, seasonId)}
              value={chosen.has(field.id)}
              onChange={() => toggle(field.id)}
            />
          )}
          empty={
            <Blank
              icon="map-outline"
              tone="neutral"
              title={t('common.noMatches')}
              text={fields.length ? undefined : t('jobs.picker.none')}
            />
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg, paddingTop: space.md },
  aboveMap: { paddingBottom: space.md },
  tally: { justifyContent: 'center' },
});
