import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeoPoint, Position } from '../../../domain/records/parts';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/Labelled';
import { Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { flash } from '../../components/prompts';
import { useServices } from '../../hooks/useServices';
import type { Fix } from '../../services/map';
import { PointMap } from './PointMap';

interface Props {
  value: GeoPoint | null;
  onChange(point: GeoPoint | null): void;
  /** Starts by looking for the device's position, and reports it unless one was chosen meanwhile. */
  onFound?(point: GeoPoint): void;
  optional?: boolean;
  error?: string;
}

const pointAt = (coordinates: Position): GeoPoint => ({ type: 'Point', coordinates });

/** A position from the GPS or from a tap on the map, which works with location switched off. */
export function PositionPanel({ value, onChange, onFound, optional, error }: Props) {
  const { t } = useTranslation();
  const { location } = useServices();
  const [around, setAround] = useState(value);
  const [searching, setSearching] = useState(!!onFound && !value);

  const found = useEffectEvent((fix: Fix | null) => {
    setSearching(false);
    if (!fix || value) return;
    setAround(pointAt(fix.position));
    onFound?.(pointAt(fix.position));
  });
  useEffect(() => {
    let wanted = searching;
    if (wanted) void location.current().then((fix) => wanted && found(fix));
    return () => void (wanted = false);
  }, [location, searching]);

  async function locate() {
    const fix = await location.current();
    if (!fix) return flash(t('scouting.noFix'), 'warning');
    setAround(pointAt(fix.position));
    onChange(pointAt(fix.position));
  }

  const hint = value ? 'tapToMove' : searching ? 'locating' : 'tapToPlace';
  return (
    <Panel icon="location-outline" title={t('scouting.position')} hint={t(`scouting.${hint}`)}>
      <PointMap
        point={value}
        around={value && around}
        onPress={(position) => {
          if (!value) setAround(null);
          onChange(pointAt(position));
        }}
      />
      {!!error && <ErrorText text={error} />}
      <Row wrap>
        <Button fill look="pale" icon="locate-outline" label={t('scouting.useMyPosition')} onPress={locate} />
        {optional && value && <Button look="plain" label={t('common.clear')} onPress={() => onChange(null)} />}
      </Row>
    </Panel>
  );
}
