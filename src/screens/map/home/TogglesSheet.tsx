import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Tick, toggled } from '../../../components/Tick';
import { useFarm } from '../../../hooks/useFarm';
import { allToggles, useSeasonLayers, type Toggle } from './useShownLayers';

interface Props {
  toggles: readonly Toggle[];
  onChange(toggles: Toggle[]): void;
  onClose(): void;
}

export function TogglesSheet({ toggles, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useFarm();
  const layers = useSeasonLayers();
  const detailOf = (toggle: Toggle) => {
    if (toggle !== 'yield' && toggle !== 'sampling') return undefined;
    const count = layers[toggle].length;
    return count ? t('map.layerCount', { count }) : t('map.noLayers');
  };

  function importLayer() {
    onClose();
    navigation.navigate('ImportLayer', {});
  }

  return (
    <Sheet
      title={t('map.layers')}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={onClose} />}
    >
      <Stack gap="none">
        {allToggles.map((toggle) => (
          <Tick
            key={toggle}
            label={t(`map.toggles.${toggle}`)}
            detail={detailOf(toggle)}
            value={toggles.includes(toggle)}
            onChange={() => onChange(toggled(toggles, toggle))}
          />
        ))}
      </Stack>
      {can('editLayers') && <Button look="pale" icon="add" label={t('layers.import')} onPress={importLayer} />}
    </Sheet>
  );
}
