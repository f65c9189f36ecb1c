import equal from 'fast-deep-equal';
import { afterFailure, notUploaded } from '../../../domain/prescriptions/machinery';
import type { ControllerFile } from '../../../domain/records';
import type { Transfer } from '../../../domain/records/controller-file';
import { flash } from '../../components/prompts';
import { useFarm } from '../../hooks/useFarm';
import { useSession } from '../../hooks/useSession';
import { hasStatus, TRANSFER_MS } from '../../http/client';
import { explain } from '../../i18n/explain';
import { toProblem } from '../../sync/parts';
import { useDeviceNote } from './useDeviceNote';

export type Destination = Pick<Transfer, 'machineId' | 'machineName'>;

/** This device's last attempt, which the server may never have heard of. It stands until the record changes. */
interface Attempt {
  over: Transfer | null;
  outcome: Transfer;
}

/** How sending a file to a machine stands, and the way to send it. */
export function useTransfer(file: ControllerFile) {
  const { api, sync } = useSession();
  const { farm, view } = useFarm();
  const [attempt, keep] = useDeviceNote<Attempt>(`transfer/${file.id}`);
  const transfer = attempt && equal(attempt.over, file.transfer) ? attempt.outcome : file.transfer;
  const isSynced = () => view.table('controllerFile').syncState(file.id) === 'synced';

  async function send({ machineId, machineName }: Destination) {
    let outcome: Transfer;
    try {
      if (!isSynced()) await sync.syncFarms([farm.id]);
      outcome = await api.request<Transfer>({
        method: 'POST',
        url: `/jobs/${file.jobId}/controller-files/${file.id}/send`,
        data: { machineId: machineId ?? undefined },
        timeout: TRANSFER_MS,
      });
    } catch (error) {
      const problem = toProblem(hasStatus(error, 404) && !isSynced() ? notUploaded() : error);
      const failure = { status: 'failed', machineId, machineName, at: new Date().toISOString(), problem } as const;
      outcome = afterFailure(file.transfer, failure);
      if (machineId && outcome !== failure) flash(explain(error), 'error');
    }
    await keep({ over: file.transfer, outcome });
    void sync.syncFarms([farm.id]);
  }
  return { transfer, send };
}
