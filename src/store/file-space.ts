import { entities } from '../../domain/records';
import { fileKeysOf } from '../../domain/rules';
import type { FarmView } from './farm-view';
import { papersOn } from './kept-papers';
import type { Session } from './session';
import type { Shelf } from './shelf';

/**
 * Why a file is on the device. `unsent`: unsent or half-typed work needs it. `downloads`: the user keeps it
 * offline. `work`: the app keeps it for a farm's work. `spare`: nothing needs it.
 */
export const fileUses = ['downloads', 'work', 'unsent', 'spare'] as const;
export type FileUse = (typeof fileUses)[number];
export type FileSpace = Record<FileUse, { fileKeys: string[]; bytes: number }>;

type Parts = Pick<Session, 'workspace' | 'media'>;

const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Each form stores its half-typed values in a shape of its own, so any id in them counts as a file key. */
const idsInForms = async (shelf: Shelf) => JSON.stringify(await shelf.read(shelf.keys('kept/'))).match(ANY_ID) ?? [];

const filesNamedOn = (view: FarmView) =>
  entities.flatMap((entity) =>
    view
      .table(entity)
      .all()
      .flatMap((record) => fileKeysOf(entity, record)),
  );

const filesInOutbox = ({ workspace }: Parts) =>
  workspace.outbox.entries.flatMap(({ item }) => fileKeysOf(item.entity, item.payload));

const keptViews = ({ workspace }: Parts) =>
  Promise.all(workspace.keptFarms.map(({ farmId }) => workspace.loadCurrent(farmId)));

export async function surveyFiles(parts: Parts): Promise<FileSpace> {
  const { workspace, media } = parts;
  const [views, inForms] = await Promise.all([keptViews(parts), idsInForms(workspace.shelf), media.listed]);
  const inOutbox = new Set(filesInOutbox(parts));
  const named = new Set([...inForms, ...views.flatMap(filesNamedOn)]);
  const downloads = new Set(views.flatMap(papersOn).map((paper) => media.copies.bestFile(paper)));
  const wanted = new Set(media.ahead.wanted);

  function purposeOf(fileKey: string): FileUse {
    const onlyCopy = media.isWaiting(fileKey);
    if (onlyCopy && (inOutbox.has(fileKey) || named.has(fileKey) || media.isFresh(fileKey))) return 'unsent';
    if (downloads.has(fileKey)) return 'downloads';
    return wanted.has(fileKey) || inOutbox.has(fileKey) ? 'work' : 'spare';
  }

  const empty = () => ({ fileKeys: [], bytes: 0 });
  const space: FileSpace = { downloads: empty(), work: empty(), unsent: empty(), spare: empty() };
  for (const [fileKey, bytes] of media.state.getState().held) {
    const share = space[purposeOf(fileKey)];
    share.fileKeys.push(fileKey);
    share.bytes += bytes;
  }
  return space;
}

/** Removes files that were only looked at, were never saved in a record, or belong to a farm that has left. */
export async function freeSpareFiles(parts: Parts) {
  for (const fileKey of (await surveyFiles(parts)).spare.fileKeys) await parts.media.remove(fileKey);
}

/** Removes the files that no kept farm names, even if their download is still being asked for. */
async function freeUnnamedFiles(parts: Parts) {
  const { spare, work } = await surveyFiles(parts);
  const named = new Set([...(await keptViews(parts)).flatMap(filesNamedOn), ...filesInOutbox(parts)]);
  for (const fileKey of [...spare.fileKeys, ...work.fileKeys])
    if (!named.has(fileKey)) await parts.media.remove(fileKey);
}

/** Frees a farm's files when it is switched off or lost, until the returned function is called. */
export function freeFilesOfDepartedFarms(parts: Parts): () => void {
  const { workspace } = parts;
  let before = workspace.keptFarms;
  return workspace.state.subscribe(({ profile }, previous) => {
    if (profile === previous.profile) return;
    const kept = new Set(workspace.keptFarms.map(({ farmId }) => farmId));
    // Whatever this fails to remove can still be freed from Settings.
    if (before.some(({ farmId }) => !kept.has(farmId))) freeUnnamedFiles(parts).catch(() => {});
    before = workspace.keptFarms;
  });
}

export async function removeDownloads(parts: Parts) {
  const { copies } = parts.media;
  const papers = (await keptViews(parts)).flatMap(papersOn);
  await copies.release(papers.filter((paper) => copies.isKept(paper) || copies.bestFile(paper)));
}
