import type { Transfer } from '../records/controller-file';
import { Refusal } from '../refusal';

export interface Machine {
  id: string;
  name: string;
  serialNumber: string;
  organisationId: string;
  organisationName: string;
}

/** A farm's standing with the machinery platform. */
export type MachineryStatus =
  | { state: 'off' | 'unlinked' }
  | {
      state: 'linked';
      machines: Machine[];
      /** Where to give access to the account's organisations that have not given it yet. */
      connectUrl: string | null;
    };

export const notUploaded = () =>
  new Refusal(
    'send_not_uploaded',
    'The file has not reached the server yet. Try again once it has synced.',
    undefined,
    409,
  );

/** A repeat that fails does not take back the copy that its machine already has. */
export function afterFailure(shown: Transfer | null, failure: Transfer): Transfer {
  const sameMachine = !failure.machineId || failure.machineId === shown?.machineId;
  return shown && shown.status !== 'failed' && sameMachine ? shown : failure;
}
