import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme';
import { FieldPills } from '../../fields/FieldPills';
import { NextStepButton } from '../../fields/NextStepButton';
import type { Metric } from './metrics';
import type { ComparedField } from './useComparison';

interface Props {
  row: ComparedField;
  metric: Metric;
  onClose(): void;
}

export function ChosenField({ row: { field, crop, text, restriction }, metric, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const figure = text && (metric === 'jobsDue' ? text : `${t(`map.metrics.${metric}`)} ${text}`);
  return (
    <Stack role="group" aria-label={field.name} gap="sm" style={styles.card}>
      <Row>
        <Stack fill gap="none">
          <Text kind="title" role="heading" aria-level={2} numberOfLines={1}>
            {field.name}
          </Text>
          <Text kind="small" colour="soft" numberOfLines={2}>
            {[crop, format.area(field.areaHa), figure].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      </Row>
      <FieldPills field={field} restriction={restriction} />
      <Row wrap align="stretch">
        <Button
          fill
          look="pale"
          label={t('map.details')}
          onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
        />
        <NextStepButton field={field} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: space.md },
  close: { marginRight: -space.sm },
});
