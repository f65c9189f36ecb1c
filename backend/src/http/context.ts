import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type pg from 'pg';
import Type from 'typebox';
import { Id } from '../../../domain/records/parts';
import type { Settings } from '../settings';

/** What an entry point hands to the backend. */
export interface Parts {
  pool: pg.Pool;
  settings: Settings;
}

export type Routes = FastifyPluginAsyncTypebox<Parts>;

export const IdParams = Type.Object({ id: Id });
