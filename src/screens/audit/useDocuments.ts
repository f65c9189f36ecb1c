import { Asset } from 'expo-asset';
import { useTranslation } from 'react-i18next';
import { dateIn } from '../../../domain/dates';
import { fileSafe } from '../../../domain/file-names';
import type { CsvValue } from '../../../domain/reports/csv';
import type { Paper } from '../../../domain/reports/paper';
import { fontAssets } from '../../assets/fonts';
import { logo } from '../../assets/logo';
import { useFarm } from '../../hooks/useFarm';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { Desk } from './papers/desk';
import { inks } from './papers/inks';
import { useLookup } from './useLookup';

/** File systems allow 255 bytes, and an accented letter takes two or three. */
const NAME_LENGTH = 70;

export const datedFileName = (name: string, timeZone: string, extension: string) =>
  `${[...fileSafe(name, ' ').replace(/[\s·]+/g, ' ')].slice(0, NAME_LENGTH).join('').trim()} ${dateIn(timeZone)}.${extension}`;

/** Makes documents on the device and hands them to the share sheet. The writers are loaded on first use. */
export function useDocuments() {
  const { t } = useTranslation();
  const format = useFormat();
  const { files } = useServices();
  const { farm, actor } = useFarm();
  const lookup = useLookup();
  const desk = (): Desk => ({ t, format, farm, lookup, author: actor.name, now: new Date() });

  async function bytesOf(bundled: number) {
    const { localUri, uri } = await Asset.fromModule(bundled).downloadAsync();
    return files.bytesAt(localUri ?? uri);
  }

  return {
    async sharePdf(name: string, write: (desk: Desk) => Paper) {
      const [{ writePdf }, regular, bold] = await Promise.all([
        import('../../../domain/reports/pdf/write-pdf'),
        bytesOf(fontAssets.Inter_400Regular),
        bytesOf(fontAssets.Inter_600SemiBold),
      ]);
      const pdf = await writePdf(write(desk()), { fonts: { regular, bold }, logo, inks });
      await files.share(datedFileName(name, farm.timeZone, 'pdf'), pdf, 'application/pdf');
    },
    async shareCsv(name: string, write: (desk: Desk) => CsvValue[][]) {
      const { writeCsv } = await import('../../../domain/reports/csv');
      await files.share(datedFileName(name, farm.timeZone, 'csv'), writeCsv(write(desk()), format.locale), 'text/csv');
    },
  };
}
