import equal from 'fast-deep-equal/es6';
import { TASK_FOLDER, type Delivery } from '../../../domain/prescriptions/displays';
import type { DriveFolder } from '../../services/drive';

type DriveResult =
  { outcome: 'written'; backup?: string } | { outcome: 'declined' | 'noDrive' | 'insideFolder' | 'failed' };

/** What stands in the way: a folder of task data, or other files by the same names. */
export type Obstacle = 'taskData' | 'sameName';

/** Drives formatted for machines ignore letter case. */
const sameName = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

const nameIn = async (folder: DriveFolder, wanted: string) =>
  (await folder.list()).find(({ name }) => sameName(name, wanted))?.name;

async function writeAndCheck(folder: DriveFolder, name: string, bytes: Uint8Array) {
  await folder.write(name, bytes);
  if (!equal(await folder.read(name), bytes)) throw new Error(`${name} read back differently`);
}

async function copyAll(from: DriveFolder, to: DriveFolder) {
  for (const { name, isFolder } of await from.list()) {
    if (isFolder) await copyAll(await from.folder(name), await to.folder(name));
    else await writeAndCheck(to, name, await from.read(name));
  }
}

/** Copies task data aside, since a picked folder cannot be renamed on every platform. */
async function backUp(drive: DriveFolder, taskData: DriveFolder) {
  let count = 1;
  while (await nameIn(drive, `${TASK_FOLDER}-OLD-${count}`)) count++;
  const name = `${TASK_FOLDER}-OLD-${count}`;
  await copyAll(taskData, await drive.folder(name));
  return name;
}

/** Writes files where a display looks for them, and reads each one back. Nothing is replaced without `mayReplace`. */
export async function writeToDrive(
  drive: DriveFolder,
  { folder, files }: Delivery,
  mayReplace: (obstacle: Obstacle) => Promise<boolean>,
): Promise<DriveResult> {
  if (folder.some((name) => sameName(name, drive.name))) return { outcome: 'insideFolder' };
  let isDetected = false;
  try {
    let target = drive;
    for (const name of folder) target = await target.folder((await nameIn(target, name)) ?? name);

    // A terminal reads its whole folder as one set, and writes its logs there.
    const isTaskData = folder[0] === TASK_FOLDER;
    const inTheWay = (await target.list()).filter(
      ({ name }) => isTaskData || Object.keys(files).some((ours) => sameName(ours, name)),
    );
    if (inTheWay.length && !(await mayReplace(isTaskData ? 'taskData' : 'sameName'))) return { outcome: 'declined' };
    isDetected = inTheWay.length > 0;
    const backup = isTaskData && inTheWay.length ? await backUp(drive, target) : undefined;

    for (const { name } of inTheWay) await target.remove(name);
    try {
      for (const [name, bytes] of Object.entries(files)) await writeAndCheck(target, name, bytes);
    } catch (error) {
      // A display must not find part of a set, or a damaged one.
      for (const { name } of await target.list()) {
        if (!Object.hasOwn(files, name)) continue;
        isDetected = true;
        await target.remove(name);
      }
      throw error;
    }
    return { outcome: 'written', backup };
  } catch {
    return { outcome: isDetected ? 'failed' : 'noDrive' };
  }
}
