import { StackActions, useNavigation } from '@react-navigation/native';
import { encodeRateMap, type RateMap } from '../../../domain/prescriptions/rate-map';
import { useFarm } from '../../hooks/useFarm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSession } from '../../hooks/useSession';
import type { Draft } from '../../store/editor';
import type { MediaStore } from '../../store/media';

/** Guards a form's unsaved typing, and gives the function that saves its controller file and opens it. */
export function useSaveFile(unsaved: boolean) {
  const navigation = useNavigation();
  const { media } = useSession();
  const { save } = useFarm();
  const release = useLeaveGuard(unsaved);

  return async (draft: Draft<'controllerFile'>, file: Parameters<MediaStore['add']>[0], map: RateMap | undefined) => {
    const fileKey = await media.add(file);
    const mapKey =
      map && (await media.add({ name: 'rates.json', mimeType: 'application/json', bytes: encodeRateMap(map) }));
    const { id } = await save('controllerFile', { ...draft, fileKey, mapKey: mapKey ?? null });
    release();
    navigation.dispatch(StackActions.replace('ControllerFile', { fileId: id }));
  };
}
