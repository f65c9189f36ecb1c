import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Job } from '../../../../domain/records';
import { byName } from '../../../../domain/search';
import { Chip } from '../../../components/Chip';
import { Row, Stack } from '../../../components/Layout';
import { SearchDropdown } from '../../../components/SearchDropdown';
import { useTable } from '../../../hooks/useFarm';

interface Props {
  entity: 'operator' | 'asset';
  value: Job['assignments'];
  onChange(assignments: Job['assignments']): void;
}

/** Searches the farm's operators, or its assets by name and kind. Those chosen show as chips that a tap removes. */
export function AssignmentPicker({ entity, value, onChange }: Props) {
  const { t } = useTranslation();
  const table = useTable(entity);
  const key = `${entity}Id` as const;
  const chosenIds = new Set(value.flatMap((assignment) => assignment[key] ?? []));
  const options = useMemo(
    () =>
      [...table.all()].sort(byName).map((record) => ({
        value: record.id,
        label: record.name,
        detail: 'kind' in record ? t(`farm.asset.kinds.${record.kind}`) : undefined,
      })),
    [table, t],
  );

  const remove = (id: string) =>
    onChange(
      value
        .map((assignment) => (assignment[key] === id ? { ...assignment, [key]: null } : assignment))
        .filter(({ operatorId, assetId }) => operatorId ?? assetId),
    );

  return (
    <Stack gap="none">
      <SearchDropdown
        label={t(`jobs.${entity}.title`)}
        placeholder={t(`jobs.${entity}.search`)}
        hint={options.length ? undefined : t(`jobs.${entity}.none`)}
        options={options.filter((option) => !chosenIds.has(option.value))}
        onPick={(id) => onChange([...value, { operatorId: null, assetId: null, [key]: id }])}
      />
      <Row wrap style={styles.chips}>
        {table.pick(chosenIds).map(({ id, name }) => (
          <Chip key={id} chosen icon="close" label={name} onPress={() => remove(id)} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
