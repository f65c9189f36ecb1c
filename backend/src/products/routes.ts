import { buffer } from 'node:stream/consumers';
import { Check } from 'typebox/value';
import { productImportLimits, ProductImportOptions } from '../../../domain/products/import';
import { fileTooLarge, Refusal } from '../../../domain/refusal';
import { requireMember } from '../farms/repository';
import { IdParams, type Routes } from '../http/context';
import { receiveFile, textField, wholeStream } from '../http/uploads';
import { workerTasks } from '../workers/pool';
import type { ProductTasks } from './products.worker';

const run = workerTasks<ProductTasks>(import.meta.url, 'products');

export const productRoutes: Routes = async (app, { pool }) => {
  app.post(
    '/farms/:id/imports/products',
    {
      schema: {
        summary: 'Preview the products in a CSV or XLSX file',
        description:
          'Optional fields, sent before `file`: `columns` lists what each column holds, separated by commas; ' +
          '`unit` is the unit of rates that name none.',
        params: IdParams,
        consumes: ['multipart/form-data'],
      },
    },
    async (request) => {
      await requireMember(pool, request.user, request.params.id, 'editProducts');
      run.prepare();
      const upload = await receiveFile(request);
      const bytes = await buffer(wholeStream(upload));
      if (bytes.length > productImportLimits.bytes) throw fileTooLarge(productImportLimits.bytes);
      const options = {
        columns: textField(upload, 'columns')
          ?.split(',')
          .map((name) => name || null),
        unit: textField(upload, 'unit'),
      };
      if (!Check(ProductImportOptions, options)) {
        throw new Refusal('bad_request', '`columns` or `unit` holds a name that is not known.', undefined, 400);
      }
      const preview = await run('readProducts', bytes, options);
      if (!options.columns && !preview.columns.some(({ holds }) => holds === 'name')) {
        throw new Refusal('products_no_names', 'No column of product names was found. Head that column “Name”.');
      }
      return preview;
    },
  );
};
