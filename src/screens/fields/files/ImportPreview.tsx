import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { BoundaryPreview } from '../../../../domain/imports/boundaries';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import { flash } from '../../../components/prompts';
import { Tick, toggled } from '../../../components/Tick';
import { useFarm, useSeason } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { colours, space } from '../../../theme';
import { ImportSummary } from './ImportSummary';
import { useImportRows } from './useImportRows';

interface Props {
  fileName: string;
  preview: BoundaryPreview;
  onCancel(): void;
}

export function ImportPreview({ fileName, preview, onCancel }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { saveAll, view } = useFarm();
  const { season } = useSeason();
  const choices = useImportRows(preview, fileName);
  const { rows, ticked, setTicked } = choices;

  async function accept() {
    // After a failure part of the way through, pressing again saves only the rest.
    const unsaved = rows.filter(({ id }) => ticked.has(id) && !view.table('field').get(id));
    const drafts = unsaved.map(({ id, name, crop, boundary }) => ({ id, name, crop, boundary, seasonId: season?.id }));
    await saveAll('field', drafts);
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Map' }));
    flash(t('fields.import.done', { count: ticked.size }));
  }

  return (
    <Page
      title={t('fields.import.title')}
      subtitle={fileName}
      body="list"
      footer={
        <>
          <Button fill look="pale" label={t('common.cancel')} onPress={onCancel} />
          <Button
            fill
            label={t('fields.import.count', { count: ticked.size })}
            disabled={!ticked.size}
            onPress={accept}
          />
        </>
      }
    >
      <FlatList
        data={rows}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ImportSummary preview={preview} choices={choices} />}
        renderItem={({ item: { id, name, crop, areaHa, clash, mended } }) => (
          <View style={styles.row}>
            <Tick
              label={name}
              detail={[crop, format.area(areaHa)].filter(Boolean).join(' · ')}
              value={ticked.has(id)}
              onChange={() => setTicked(new Set(toggled([...ticked], id)))}
            />
            {(clash || mended) && (
              <Row wrap gap="xs" style={styles.pills}>
                {clash && <Pill tone="warning" label={t(`fields.clash.${clash.kind}`, { name: clash.name })} />}
                {mended && <Pill tone="info" label={t('fields.import.mended')} />}
              </Row>
            )}
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  row: { borderTopWidth: 1, borderColor: colours.border },
  pills: { paddingLeft: space.xl + space.md, paddingBottom: space.sm },
});
