import { randomUUID } from 'node:crypto';
import { writeToDisk } from '../../backend/src/media/disk';
import { insertMedia } from '../../backend/src/media/repository';
import { pushChanges } from '../../backend/src/sync/push';
import { recordsOf } from '../../backend/src/sync/repository';
import { PDF } from '../../domain/media';
import type { Role } from '../../domain/permissions';
import type { Demo } from './farm';
import { calibrationText, invoiceText, labelText, safetyText, soilTestText } from './paper-texts';
import { makePdf, type PaperText } from './papers';

async function storePdf({ pool, settings, farm, people }: Demo, role: Role, text: PaperText) {
  const stored = await writeToDisk(settings.MEDIA_DIR, [await makePdf(text)]);
  const file = { fileKey: randomUUID(), fileName: `${text.title}.pdf`, mimeType: PDF, fileSize: stored.size };
  await insertMedia(pool, { ...file, ...stored, name: file.fileName, farmId: farm.id, uploaderId: people[role].id });
  return file;
}

async function attachSheets(demo: Demo) {
  const { pool, farm, people } = demo;
  const products = (await recordsOf(pool, farm.id, 'product')).filter(
    (product) => product.activeIngredient && product.orgId === people.consultant.orgId,
  );
  const changes = products.map(async (product) => ({
    id: randomUUID(),
    farmId: farm.id,
    entity: 'product',
    entityId: product.id,
    op: 'update' as const,
    baseVersion: product.version,
    payload: {
      ...product,
      labelDocKey: (await storePdf(demo, 'consultant', labelText(product))).fileKey,
      sdsDocKey: (await storePdf(demo, 'consultant', safetyText(product))).fileKey,
    },
  }));
  const { results } = await pushChanges(pool, people.consultant, await Promise.all(changes));
  const refused = results.find((result) => result.status !== 'ok');
  if (refused) throw new Error(`A label was refused: ${JSON.stringify(refused)}`);
}

export async function seedLibrary(demo: Demo) {
  const { pool, farm, add, seasonId } = demo;
  const [field] = demo.fields;
  const open = (await recordsOf(pool, farm.id, 'job')).filter((job) => job.status === 'todo' && job.waterRateLha);
  const jobId = (open.find((job) => job.stage === 'work_order') ?? open[0])?.id ?? null;
  await attachSheets(demo);

  const file = async (role: Role, text: PaperText, details: object) =>
    add(role, 'document', [{ title: text.title, ...(await storePdf(demo, role, text)), ...details }]);
  await file('manager', calibrationText, { category: 'certificate' });
  await file('grower', invoiceText, { category: 'finance', seasonId });
  if (field) await file('consultant', soilTestText(field.name), { category: 'test', fieldId: field.id });

  const chat: [hoursAgo: number, Role, body: string, jobId?: string | null][] = [
    [27, 'manager', 'The creek crossing is washed out. Use the north gate until the grader has been.'],
    [26, 'staff', 'Will do. I have put a sign on the south gate.'],
    [5, 'consultant', 'Start on the side by the road while the wind is in the west.', jobId],
    [4.5, 'staff', 'Coarse nozzles, or the usual ones?', jobId],
    [4.4, 'consultant', 'Coarse along the road, the usual ones everywhere else.', jobId],
    [2, 'grower', 'We had 11 mm overnight at the house, and 14 at the top shed.'],
    [1.5, 'consultant', 'Good. I will be out on Thursday to look at the barley.'],
  ];
  for (const [hoursAgo, role, body, about = null] of chat)
    await add(role, 'message', [{ body, jobId: about, sentAt: new Date(Date.now() - hoursAgo * 3_600_000).toJSON() }]);
}
