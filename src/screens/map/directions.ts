import { Linking, Platform } from 'react-native';
import type { Position } from '../../../domain/records/parts';

/** Hands a destination to the device's navigation app. */
export function openDirections([longitude, latitude]: Position): Promise<unknown> {
  const destination = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `maps://?daddr=${destination}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`,
  );
}
