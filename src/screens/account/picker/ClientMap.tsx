import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Membership } from '../../../../domain/account';
import { pointInside } from '../../../../domain/geometry/boundary';
import { Blank } from '../../../components/Blank';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { colours, radii, space } from '../../../theme';
import { FieldsMap } from '../../map/FieldsMap';
import type { MapPin } from '../../map/scene/types';
import { NoMatches } from '../NoMatches';
import { FarmCard } from './FarmCard';
import { useKeptFarms } from './useKeptFarms';

const NO_FIELDS: never[] = [];

/** A pin for each farm, at its location or else on one of its fields. */
export function ClientMap({ memberships }: { memberships: Membership[] }) {
  const { t } = useTranslation();
  const { farms } = useKeptFarms();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = memberships.find(({ farmId }) => farmId === chosenId);
  const pins = useMemo(
    () =>
      memberships.flatMap(({ farm }): MapPin[] => {
        const [field] = farms.find(({ view }) => view.farmId === farm.id)?.fields.all() ?? [];
        const position = farm.location?.coordinates ?? (field && pointInside(field.boundary));
        const colour = farm.id === chosenId ? colours.soil : colours.primary;
        return position ? [{ id: farm.id, position, colour, label: () => farm.name, icon: 'home', named: true }] : [];
      }),
    [memberships, farms, chosenId],
  );
  const unplaced = memberships.length - pins.length;

  if (!memberships.length) return <NoMatches />;
  if (!pins.length)
    return (
      <Blank
        icon="location-outline"
        title={t('account.picker.unplaced', { count: unplaced })}
        text={t('account.picker.placeText')}
      />
    );
  return (
    <Stack fill style={styles.page}>
      <View style={styles.frame}>
        <FieldsMap fields={NO_FIELDS} pins={pins} onPressPin={setChosenId} />
      </View>
      {chosen ? (
        <FarmCard membership={chosen} />
      ) : (
        <Text kind="small" colour="soft" centred>
          {unplaced ? t('account.picker.unplaced', { count: unplaced }) : t('account.picker.tapPin')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.md, borderWidth: 1, borderColor: colours.border },
});
