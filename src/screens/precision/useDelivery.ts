import { deliveryFor, fileStem, originalName, zipOf } from '../../../domain/prescriptions/delivery';
import { displays, type Delivery, type DisplayId } from '../../../domain/prescriptions/displays';
import { decodeRateMap } from '../../../domain/prescriptions/rate-map';
import { unpackFor } from '../../../domain/prescriptions/unpack';
import type { ControllerFile } from '../../../domain/records';
import { useFarm } from '../../hooks/useFarm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** The choice of display that passes an attached file on byte for byte. */
export const UNTOUCHED = 'untouched';
export type ExportForm = DisplayId | typeof UNTOUCHED;

/** Builds a controller file for a display from what is on the device. */
export function useDelivery(file: ControllerFile) {
  const { media } = useSession();
  const { files } = useServices();
  const { farm, view } = useFarm();

  async function build(form: ExportForm): Promise<Delivery> {
    if (form === UNTOUCHED || !file.mapKey) {
      const bytes = await media.bytes(file.fileKey);
      if (form === UNTOUCHED) return { folder: [], files: { [originalName(file)]: bytes } };
      return unpackFor(displays[form], originalName(file), bytes);
    }
    const map = decodeRateMap(await media.bytes(file.mapKey));
    return deliveryFor(displays[form], file, map, {
      farmName: farm.name,
      find: (entity, id) => view.table(entity).get(id),
    });
  }

  async function share(form: ExportForm) {
    if (form !== UNTOUCHED && file.mapKey)
      return files.share(`${fileStem(file)}.zip`, zipOf(await build(form)), 'application/zip');
    return files.share(originalName(file), await media.bytes(file.fileKey), 'application/octet-stream');
  }
  return { build, share };
}
