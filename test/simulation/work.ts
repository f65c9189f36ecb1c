import { derivedId } from '../../domain/ids';
import { isPlan } from '../../domain/jobs/chain';
import { actualFrom, workOrderFrom } from '../../domain/jobs/steps';
import type { Entity } from '../../domain/records';
import { square } from '../support/farm';
import { pin } from '../support/http';

// Every save carries a marker of its own in one text property, by which the books follow it.

export const markerProperty = {
  pin: 'note',
  job: 'notes',
  message: 'body',
  document: 'title',
  fieldFinance: 'plannedCost',
  ...Object.fromEntries(
    ['field', 'season', 'operator', 'asset', 'product', 'template', 'layer', 'controllerFile'].map((entity) => [
      entity,
      'name',
    ]),
  ),
};

export const markedEntities = Object.keys(markerProperty) as Entity[];

export const withMarker = (entity: Entity, marker: string) => ({
  [markerProperty[entity]]: entity === 'fieldFinance' ? Number(marker) : marker,
});

const openPlan = ({ any }) => any('job', (job) => isPlan(job) && job.status === 'todo');

/** Each gives the record that a user would save, or nothing if the farm has nothing to start from. */
export const saves = {
  pin: async ({ file, n }) => ['pin', pin('', { photoKeys: n % 3 ? [] : [await file(), await file()] })],
  message: ({ any, n }) => ['message', { jobId: n % 2 ? any('job')?.id : null }],
  document: async ({ file, any }) => ['document', { fileKey: await file(), fieldId: any('field')?.id }],
  field: ({ farm, n }) => [
    'field',
    { seasonId: farm.seasonId, boundary: square(1000 + n, 100 + n), status: n % 2 ? 'draft' : 'active' },
  ],
  layer: async ({ any, file }) => [
    'layer',
    {
      fieldId: any('field')?.id,
      kind: 'yield',
      fileKey: await file(),
      capturedOn: '2020-01-01',
      summaryValue: 4,
      unit: 't/ha',
    },
  ],
  season: () => ['season', { startDate: '2001-01-01', endDate: '2001-12-31' }],
  resource: ({ n }) => [n % 2 ? 'operator' : 'asset', {}],
  product: ({ n }) => ['product', { labelMaxRate: 3, costPerUnit: 1 + (n % 30) }],
  template: ({ any, n }) => [
    'template',
    { sharedWithOrg: n % 2 === 0, lines: [{ productId: any('product')?.id, rate: 1, unit: 'L/ha' }] },
  ],
  budget({ farm: { fieldIds, seasonId }, n }) {
    const fieldId = fieldIds[n % 2];
    return ['fieldFinance', { id: derivedId(fieldId, seasonId), fieldId, seasonId }];
  },
  job: ({ farm, any, n }) => [
    'job',
    farm.job({
      status: n % 3 ? 'todo' : 'draft',
      fieldIds: [farm.fieldIds[0], any('field')?.id],
      lines: [farm.line(1 + (n % 10) / 10, { productId: any('product')?.id })],
    }),
  ],
  approve: (scene) => openPlan(scene) && ['job', workOrderFrom(openPlan(scene))],
  actual(scene) {
    const plan = openPlan(scene);
    const part = scene.n % 4 ? {} : { moreToDo: true, treatedAreaHa: 0.5 };
    return plan && ['job', { ...actualFrom(plan, plan.fieldIds[scene.n % plan.fieldIds.length]), ...part }];
  },
  cancel({ any }) {
    const job = any('job', ({ status }) => status !== 'draft');
    return job && ['job', { id: job.id, status: 'cancelled', cancelReason: 'Rain' }];
  },
  async controllerFile({ any, file }) {
    const job = any('job', ({ stage }) => stage === 'work_order');
    return (
      job && ['controllerFile', { jobId: job.id, fieldId: job.fieldIds[0], format: 'other', fileKey: await file() }]
    );
  },
  edit({ anyRecord }) {
    const [entity, record] = anyRecord();
    return [entity, { id: record.id }];
  },
};
