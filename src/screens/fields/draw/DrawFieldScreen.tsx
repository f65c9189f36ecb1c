import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { closed, extentOf } from '../../../../domain/geometry/boundary';
import {
  appendCorner,
  emptySketch,
  moveCorner,
  removeCorner,
  sketchBoundary,
  sketchOf,
  type CornerAddress,
  type Sketch,
} from '../../../../domain/geometry/corners';
import { measureField } from '../../../../domain/geometry/measure';
import type { Field } from '../../../../domain/records';
import type { Position } from '../../../../domain/records/parts';
import { Button } from '../../../components/Button';
import { GonePage } from '../../../components/GonePage';
import { Row, Stack } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useFarm, useTable } from '../../../hooks/useFarm';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { explain } from '../../../i18n/explain';
import type { ScreenProps } from '../../../navigation/types';
import { colours, typeScale } from '../../../theme';
import { FieldsMap, type MapHandle } from '../../map/FieldsMap';
import { faded, mapColours } from '../../map/map-theme';
import { MapButton } from '../../map/MapButton';
import { useOwnPosition } from '../../map/useOwnPosition';
import { Reading } from '../drive/Readings';
import { measured } from '../measured';
import { NameFieldSheet } from '../NameFieldSheet';
import { useNeighbours } from '../useNeighbours';
import { Workbench } from '../Workbench';
import { handlesIn } from './handles';

/** With a field, its boundary is adjusted. Without one, a new field is drawn. */
export type DrawFieldParams = { fieldId?: string };

export function DrawFieldScreen({ route: { params } }: ScreenProps<DrawFieldParams>) {
  const { t } = useTranslation();
  const [opened] = useState(useTable('field').get(params.fieldId));
  return params.fieldId && !opened ? <GonePage title={t('fields.field')} /> : <Drawing field={opened} />;
}

function draw(sketch: Sketch) {
  const rings = sketch.flat();
  const { shape, refusal } = measured(() => measureField(sketchBoundary(sketch)));
  const wrong = rings.flat().length >= 3 ? refusal : undefined;
  const fill = faded(mapColours.chosenField, 0.35);
  const colour = wrong ? colours.error : colours.primaryDark;
  const lines = rings.map((ring, index) => ({ id: String(index), path: closed(ring), colour, width: 2.5 }));
  return {
    shape,
    wrong,
    shapes: shape ? [{ id: 'sketch', boundary: shape.boundary, fill, stroke: colours.card, strokeWidth: 5 }] : [],
    lines: lines.filter(({ path }) => path.length > 1),
  };
}

function Drawing({ field }: { field: Field | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { save } = useFarm();
  const { self, locate } = useOwnPosition();
  const neighbours = useNeighbours(field?.id);
  const map = useRef<MapHandle>(null);
  const [steps, setSteps] = useState(() => [field ? sketchOf(field.boundary) : emptySketch]);
  const [held, setHeld] = useState<CornerAddress>();
  const [naming, setNaming] = useState(false);
  const sketch = steps.at(-1) ?? emptySketch;
  const changed = steps.length > 1;
  const release = useLeaveGuard(changed);
  const { shape, wrong, shapes, lines } = useMemo(() => draw(sketch), [sketch]);

  function goTo(next: Sketch[]) {
    setSteps(next);
    setHeld(undefined);
  }
  const change = (next: Sketch) => goTo([...steps, next]);

  function press(position: Position) {
    if (held) change(moveCorner(sketch, held, position));
    else if (!field) change(appendCorner(sketch, position));
  }
  async function finish() {
    if (!field) return setNaming(true);
    await save('field', { ...shape, id: field.id, version: field.version });
    release();
    navigation.goBack();
  }
  async function showSelf() {
    const around = await locate();
    if (around) map.current?.show(around);
  }

  return (
    <Page
      title={t(field ? 'fields.draw.adjust' : 'fields.draw.title')}
      subtitle={field?.name}
      body="full"
      footer={
        <>
          <Button
            fill
            look="pale"
            icon="arrow-undo-outline"
            label={t('fields.draw.undo')}
            disabled={!changed}
            onPress={() => goTo(steps.slice(0, -1))}
          />
          <Button
            fill
            icon="checkmark"
            label={t(field ? 'common.save' : 'fields.drive.finish')}
            disabled={!shape || !changed}
            onPress={finish}
          />
        </>
      }
    >
      <Workbench
        map={
          <FieldsMap
            ref={map}
            fields={neighbours}
            shapes={shapes}
            lines={lines}
            self={self}
            focus={field && extentOf(field.boundary)}
            insets={{ top: 64, right: 40, bottom: 64, left: 40 }}
            markersIn={(viewport) => handlesIn(viewport, { sketch, held, onHold: setHeld, onChange: change }, t)}
            controls={<MapButton icon="locate-outline" label={t('map.myPosition')} onPress={showSelf} />}
            onPress={press}
          />
        }
      >
        <Row>
          <Stack fill>
            <Reading label={t('fields.area')} value={shape && format.area(shape.areaHa)} tone="primary" />
          </Stack>
          {held && (
            <Button
              look="paleDanger"
              label={t('fields.draw.removeCorner')}
              onPress={() => change(removeCorner(sketch, held))}
            />
          )}
        </Row>
        <Text kind="small" role="status" colour={wrong ? 'error' : 'soft'} style={styles.hint}>
          {wrong ? explain(wrong) : t(`fields.draw.hints.${held ? 'held' : field ? 'adjust' : 'draw'}`)}
        </Text>
      </Workbench>
      <NameFieldSheet shape={naming ? shape : undefined} onClose={() => setNaming(false)} onSaved={release} />
    </Page>
  );
}

const styles = StyleSheet.create({
  // Always two lines high, so the map does not shift under a finger when the hint changes.
  hint: { minHeight: typeScale.small.lineHeight * 2 },
});
