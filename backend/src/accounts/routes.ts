import { Account } from '../../../domain/account';
import type { Routes } from '../http/context';
import { loadAccount } from './repository';

export const accountRoutes: Routes = async (app, { pool }) => {
  app.get(
    '/me',
    { schema: { summary: 'The signed-in user and their farms', response: { 200: Account } } },
    ({ user }) => loadAccount(pool, user),
  );
};
