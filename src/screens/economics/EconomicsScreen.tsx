import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countsInSeason } from '../../../domain/money/economics';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { Stack } from '../../components/Layout';
import { Page, Scroller } from '../../components/Page';
import { TabStrip } from '../../components/TabStrip';
import { useFarm, useSeason } from '../../hooks/useFarm';
import { space } from '../../theme';
import { FarmFigures } from './FarmFigures';
import { FieldRanking } from './FieldRanking';
import { useFieldEconomics } from './useFieldEconomics';

export function EconomicsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, farm } = useFarm();
  const { season, seasons, chooseSeason } = useSeason();
  const [tab, setTab] = useState<'farm' | 'fields'>('farm');
  const byField = useFieldEconomics(season?.id);
  const fields = useMemo(() => [...byField.values()].filter(countsInSeason), [byField]);

  if (!can('seeMoney')) {
    return (
      <Page title={t('economics.title')}>
        <Blank icon="lock-closed-outline" title={t('economics.notAllowed')} />
      </Page>
    );
  }

  return (
    <Page body="list" title={t('economics.title')} subtitle={[farm.name, season?.name].filter(Boolean).join(' · ')}>
      <Stack gap="xs" style={styles.controls}>
        {seasons.length > 1 && (
          <ChipStrip>
            {seasons.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                icon="calendar-outline"
                label={name}
                chosen={id === season?.id}
                onPress={() => chooseSeason(id)}
              />
            ))}
          </ChipStrip>
        )}
        {fields.length > 0 && (
          <TabStrip
            value={tab}
            onChange={setTab}
            tabs={[
              { value: 'farm', label: t('economics.wholeFarm') },
              { value: 'fields', label: t('economics.fields'), count: fields.length },
            ]}
          />
        )}
      </Stack>
      {!season || !fields.length ? (
        <Scroller>
          <Blank icon="cash-outline" title={t('economics.emptyTitle')} text={t('economics.emptyText')}>
            <Button
              label={t('economics.openMap')}
              onPress={() => navigation.navigate('Home', { screen: 'Map' }, { pop: true })}
            />
          </Blank>
        </Scroller>
      ) : tab === 'farm' ? (
        <Scroller>
          <FarmFigures fields={fields} onBudget={() => setTab('fields')} />
        </Scroller>
      ) : (
        <FieldRanking fields={fields} seasonId={season.id} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.lg, paddingTop: space.sm } });
