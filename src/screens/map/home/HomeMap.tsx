import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { boundsAround, type Bounds } from '../../../../domain/geometry/boundary';
import { Button, IconButton } from '../../../components/Button';
import { Chip, ChipStrip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { useAction } from '../../../hooks/useAction';
import { useAfterFrame } from '../../../hooks/useAfterFrame';
import { useSeason } from '../../../hooks/useFarm';
import { useWide } from '../../../hooks/useWide';
import { colours, radii, shadows, sizes, space } from '../../../theme';
import { FieldsMap, type MapHandle } from '../FieldsMap';
import { MapButton } from '../MapButton';
import { useOwnPosition } from '../useOwnPosition';
import type { MapContent } from '../useScene';
import { FarmFigures, type Figures } from './FarmFigures';
import { TogglesSheet } from './TogglesSheet';
import type { ComparedField } from './useComparison';
import { useMapPins } from './useMapPins';
import type { Toggle } from './useShownLayers';

interface Props extends Pick<MapContent, 'images' | 'dots'> {
  rows: ComparedField[];
  tucked: number;
  onFigures(figures: Figures): void;
  chosenId: string | undefined;
  onChoose(id: string | undefined): void;
  toggles: readonly Toggle[];
  onToggle(toggles: Toggle[]): void;
  ref: RefObject<MapHandle | null>;
}

/** These get their pins at once. Their names show, and would be seen to make way for pins that came later. */
const FEW_FIELDS = 100;
const CONTROL_ROOM = sizes.touch + space.xl;

/** The farm's map with everything that floats over it. */
export function HomeMap({ rows, tucked, onFigures, chosenId, onChoose, toggles, onToggle, ref, ...layers }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWide();
  const { self, locate } = useOwnPosition();
  // Fields, then pins, then the figures that need every past job. Each would hold up the one before.
  const [shown, setShown] = useState(false);
  const drawn = useAfterFrame(shown);
  const withPins = drawn || rows.length <= FEW_FIELDS;
  const withFigures = useAfterFrame(shown && withPins);
  const { pins, openPin } = useMapPins(withPins ? toggles : []);
  const [toggling, setToggling] = useState(false);
  const chosenIds = useMemo(() => (chosenId ? [chosenId] : []), [chosenId]);
  const show = (subject: Bounds | null | undefined) => subject && ref.current?.show(subject);
  const newPin = { label: t('map.newPin'), onPress: () => navigation.navigate('PinEditor', {}) };

  return (
    <>
      <FieldsMap
        {...layers}
        ref={ref}
        fields={rows}
        chosenIds={chosenIds}
        pins={pins}
        self={self}
        tucked={tucked}
        insets={{
          top: CONTROL_ROOM - space.sm,
          right: CONTROL_ROOM - space.sm,
          bottom: CONTROL_ROOM + tucked,
          left: space.lg,
        }}
        onPress={(_position, fieldId) =>
          fieldId && fieldId === chosenId ? navigation.navigate('FieldDetail', { fieldId }) : onChoose(fieldId)
        }
        onPressPin={openPin}
        onShown={() => setShown(true)}
        controls={
          <>
            <MapButton icon="layers-outline" label={t('map.layers')} onPress={() => setToggling(true)} />
            <MapButton icon="locate-outline" label={t('map.myPosition')} onPress={async () => show(await locate())} />
            {rows.length > 0 && (
              <MapButton icon="scan-outline" label={t('map.wholeFarm')} onPress={() => show(boundsAround(rows))} />
            )}
          </>
        }
      />
      {withFigures && <FarmFigures onChange={onFigures} />}
      <SeasonChips />
      <Row style={[styles.actions, { bottom: tucked + space.lg }]}>
        {wide ? (
          <Button {...newPin} look="pale" icon="location-outline" style={styles.pill} />
        ) : (
          <IconButton {...newPin} icon="location-outline" style={[styles.pill, styles.pale]} />
        )}
        <Button
          icon="add"
          label={t('map.mapField')}
          onPress={() => navigation.navigate('MapField')}
          style={styles.pill}
        />
      </Row>
      {toggling && <TogglesSheet toggles={toggles} onChange={onToggle} onClose={() => setToggling(false)} />}
    </>
  );
}

const SeasonChips = memo(function SeasonChips() {
  const { t } = useTranslation();
  const { season, seasons, chooseSeason } = useSeason();
  const [choose] = useAction(chooseSeason);
  return (
    <View role="radiogroup" aria-label={t('fields.season')} style={styles.seasons}>
      <ChipStrip>
        {seasons.map(({ id, name }) => (
          <Chip key={id} role="radio" label={name} chosen={id === season?.id} onPress={() => choose(id)} />
        ))}
      </ChipStrip>
    </View>
  );
});

const styles = StyleSheet.create({
  seasons: { position: 'absolute', top: space.sm, left: 0, maxWidth: '80%', paddingHorizontal: space.lg },
  actions: { position: 'absolute', right: space.md, pointerEvents: 'box-none' },
  pill: { borderRadius: radii.round, ...shadows.high },
  pale: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.borderStrong },
});
