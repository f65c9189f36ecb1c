import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCoordinates, writeCoordinates } from '../../../../domain/coordinates';
import { boundsAround, boundsOf, type Bounds } from '../../../../domain/geometry/boundary';
import type { Field } from '../../../../domain/records';
import type { Position } from '../../../../domain/records/parts';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/Panel';
import { flash } from '../../../components/prompts';
import { TextBox } from '../../../components/TextBox';
import { useServices } from '../../../hooks/useServices';
import { useProfile } from '../../../hooks/useSession';
import { colours } from '../../../theme';
import { FieldsMap } from '../../map/FieldsMap';
import type { MapPin } from '../../map/scene/types';

const NO_FIELDS: Field[] = [];
const WORLD: Bounds = [-130, -50, 180, 65];

export const farmPins = (position: Position | null | undefined, label: string): MapPin[] =>
  position ? [{ id: position.join(), position, label: () => label, colour: colours.soil, icon: 'home' }] : [];

function boundsAt(place: string) {
  const position = readCoordinates(place);
  return position && boundsOf([position]);
}

interface Props {
  /** Latitude and longitude, as typed. */
  value: string;
  onChange(place: string): void;
  error?: string;
  fields?: readonly Field[];
}

export function PlacePanel({ value, onChange, error, fields = NO_FIELDS }: Props) {
  const { t } = useTranslation();
  const { location } = useServices();
  const neighbours = useProfile((profile) => profile.memberships).flatMap(({ farm }) =>
    farm.location ? [farm.location.coordinates] : [],
  );
  const [focus, setFocus] = useState(() => boundsAround(fields) ?? boundsAt(value) ?? boundsOf(neighbours) ?? WORLD);
  const pins = useMemo(() => farmPins(readCoordinates(value), t('farm.place.title')), [value, t]);

  /** Unlike a tap on the map, this may be somewhere out of view. */
  function goTo(place: string) {
    onChange(place);
    setFocus(boundsAt(place) ?? focus);
  }

  async function locate() {
    const fix = await location.current();
    if (fix) goTo(writeCoordinates(fix.position));
    else flash(t('farm.place.noPosition'), 'warning');
  }

  return (
    <Panel icon="location-outline" title={t('farm.place.title')} hint={t('farm.place.hint')}>
      <FieldsMap
        height={220}
        fields={fields}
        pins={pins}
        focus={focus}
        onPress={(position) => onChange(writeCoordinates(position))}
      />
      <Button look="pale" icon="locate-outline" label={t('farm.place.here')} onPress={locate} />
      <TextBox
        label={t('farm.place.coordinates')}
        hint={t('farm.place.example')}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={value}
        error={error}
        onChange={goTo}
      />
    </Panel>
  );
}
