import { setTimeout as wait } from 'node:timers/promises';
import type pg from 'pg';
import type { User } from '../../../domain/account';
import { afterFailure, type Machine } from '../../../domain/prescriptions/machinery';
import type { ControllerFile } from '../../../domain/records';
import type { Transfer } from '../../../domain/records/controller-file';
import { Refusal } from '../../../domain/refusal';
import { inTransaction } from '../database/pool';
import type { Parts } from '../http/context';
import { WORK_SECONDS, type Links } from './links';
import { parcelOf, type Parcel } from './parcel';
import type { PlatformAccount } from './platform';
import { problems } from './problems';
import * as repository from './repository';

const CLAIM_SECONDS = WORK_SECONDS + 60;
const TURN_CHECK_MS = 250;
const TURN_CHECKS = 240;

/** A second send of the same file waits for the first, and then finds its work done. */
async function takeTurn(pool: pg.Pool, subject: repository.Subject, machine: Machine) {
  for (let check = 0; check < TURN_CHECKS; check++) {
    const upload = await repository.claimUpload(pool, subject, machine.organisationId, CLAIM_SECONDS);
    if (upload) return upload;
    await wait(TURN_CHECK_MS);
  }
  throw problems.unavailable();
}

/** Does the steps that are still to do. Each one's result is stored before the next begins. */
async function carry(
  pool: pg.Pool,
  account: PlatformAccount,
  upload: repository.Upload,
  machine: Machine,
  parcel: Parcel,
) {
  const fileId =
    upload.remoteId ?? (await account.createFile(machine.organisationId, parcel.name, upload.attempts > 1));
  if (!upload.uploaded) {
    await repository.saveUpload(pool, upload.id, fileId, false);
    await account.upload(fileId, parcel.bytes);
    await repository.saveUpload(pool, upload.id, fileId, true);
  }
  const earlier = await repository.noteTransfer(pool, upload.id, machine.id);
  if (earlier?.progress === 'sent' || earlier?.progress === 'delivered') return earlier;
  return repository.saveTransfer(pool, upload.id, machine.id, await account.transfer(machine, fileId, !!earlier));
}

interface Order {
  user: User;
  farmId: string;
  file: ControllerFile;
  machineId: string | null;
}

/** Sends a file to a machine, once however often it is asked. The outcome, good or bad, goes on the file's record. */
export async function sendToMachine(parts: Parts, links: Links | null, { user, farmId, file, machineId }: Order) {
  const { pool } = parts;
  const subject = { farmId, fileId: file.id, contentKey: repository.contentKeyOf(file), senderId: user.id };
  const show = (change: (shown: Transfer | null) => Transfer) =>
    inTransaction(pool, (tx) => repository.showTransfer(tx, subject, change));
  let machineName = '';
  try {
    if (!links) throw problems.off();
    const account = links.account(farmId);
    const machine = (await account.machines()).find(({ id }) => id === machineId);
    if (!machine) throw problems.unknownMachine();
    machineName = machine.name;
    const parcel = await parcelOf(parts, user, file, links.platform.shapefileFolder);
    const upload = await takeTurn(pool, subject, machine);
    try {
      const { progress, sentAt } = await carry(pool, account, upload, machine, parcel);
      const status = progress === 'delivered' ? progress : 'sent';
      const transfer: Transfer = { status, machineId, machineName, at: sentAt.toISOString(), problem: null };
      await show(() => transfer);
      return transfer;
    } finally {
      await repository.releaseUpload(pool, upload.id);
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const problem = { code: error.code, message: error.message };
    const failure: Transfer = { status: 'failed', machineId, machineName, at: new Date().toISOString(), problem };
    await show((shown) => afterFailure(shown, failure));
    throw error;
  }
}
