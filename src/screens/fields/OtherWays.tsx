import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useFarm } from '../../hooks/useFarm';

/** The ways to add a field without driving round it. */
export function OtherWays() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  return (
    <Row wrap gap="none" style={styles.row}>
      <Button
        look="plain"
        icon="pencil-outline"
        label={t('fields.draw.title')}
        onPress={() => navigation.navigate('DrawField', {})}
      />
      {can('editFields') && (
        <Button
          look="plain"
          icon="folder-open-outline"
          label={t('fields.import.title')}
          onPress={() => navigation.navigate('ImportFields')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', justifyContent: 'space-evenly' },
});
