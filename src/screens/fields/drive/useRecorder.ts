import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { trimmed } from '../../../../domain/geometry/plane';
import { isAccurate } from '../../../../domain/geometry/track';
import { useServices } from '../../../hooks/useServices';
import type { Fix, LocationAccess } from '../../../services/map';
import type { Trace, TraceSettings, TraceStore } from './trace-store';

/** After this long without a fix, the last one no longer says how good the signal is. */
const STALE_MS = 10_000;

/** Records a trace from the device's position, storing it as it grows. */
export function useRecorder(store: TraceStore, kept: Trace) {
  const { location } = useServices();
  const [points, setPoints] = useState(kept.points);
  const [settings, setSettings] = useState(kept.settings);
  const [recording, setRecording] = useState(false);
  const [access, setAccess] = useState<LocationAccess>('precise');
  const [fix, setFix] = useState<Fix | null>(null);
  const [unsaved, setUnsaved] = useState(false);
  const resuming = useRef(false);

  const onFix = useEffectEvent((next: Fix) => {
    setFix(next);
    if (!isAccurate(next.accuracyM)) return;
    const point = { position: trimmed(next.position), at: next.at, resumed: resuming.current || undefined };
    resuming.current = false;
    setPoints((before) => [...before, point]);
  });
  const onLost = useEffectEvent(async () => {
    const now = await location.access();
    setAccess(now);
    if (now !== 'precise') setRecording(false);
  });
  useEffect(
    () =>
      recording
        ? location.watch(
            'trace',
            (next) => onFix(next),
            () => onLost(),
          )
        : undefined,
    [location, recording],
  );

  // Permission is changed in the system's settings, from which the user then comes back.
  const concerned = recording || access !== 'precise';
  useEffect(() => {
    if (!concerned) return;
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onLost());
    return () => subscription.remove();
  }, [concerned]);

  useEffect(() => {
    const timer = setTimeout(() => setFix(null), STALE_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  useEffect(() => {
    store.savePoints(points).then(
      () => setUnsaved(false),
      () => setUnsaved(true),
    );
  }, [store, points]);

  function change(changes: Partial<TraceSettings>) {
    setSettings({ ...settings, ...changes });
    store.saveSettings({ ...settings, ...changes }).catch(() => setUnsaved(true));
  }

  return {
    points,
    settings,
    recording,
    access,
    unsaved,
    fix: recording ? fix : null,
    change,
    async start() {
      const granted = await location.request();
      resuming.current = points.length > 0;
      setAccess(granted);
      setRecording(granted === 'precise');
    },
    pause: () => setRecording(false),
    /** A trace can be finished without location. */
    dismissAccess: () => setAccess('precise'),
    /** The offset stays, since the next field is usually driven the same way. */
    async clear() {
      setRecording(false);
      await store.clearPoints(points.length);
      setPoints([]);
      change({ joined: [] });
    },
  };
}
