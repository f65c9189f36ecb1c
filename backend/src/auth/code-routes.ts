import argon2 from 'argon2';
import Type from 'typebox';
import { Email, NewPassword, Secret, UserDetails } from '../../../domain/account-input';
import { Refusal } from '../../../domain/refusal';
import { findLogin, insertOrganisation, insertUser } from '../accounts/repository';
import type { Routes } from '../http/context';
import { mailCode, redeemCode } from './codes';
import { Entry, grantEntry } from './entry';
import { replacePassword } from './passwords';
import { allowances, renew } from './throttle';

const config = { open: true };

const { displayName, unitSystem, locale } = UserDetails.properties;
const asking = {
  body: Type.Object({ email: Email, locale }),
  response: { 200: Type.Object({ ticket: Type.String() }) },
};
const answer = { ticket: Secret, code: Secret, password: NewPassword };

/** The password arrives with the code, so nothing is stored for an address until its owner has proved it. */
export const codeRoutes: Routes = async (app, { pool }) => {
  app.post(
    '/auth/sign-up',
    { config, schema: { summary: 'Mail a code that confirms a new account’s address', ...asking } },
    ({ body, ip }) => mailCode(pool, 'signUp', body, ip),
  );

  app.post(
    '/auth/sign-up/confirm',
    {
      config,
      schema: {
        summary: 'Create the account and sign in',
        body: Type.Object({ ...answer, displayName, unitSystem, locale }),
        response: { 200: Entry },
      },
    },
    ({ body }) =>
      redeemCode(pool, 'signUp', body, async (tx, email) => {
        if (await findLogin(tx, email))
          throw new Refusal('account_exists', 'This address has an account by now. Sign in.', undefined, 409);
        const name = body.displayName.trim();
        const details = {
          email,
          displayName: name,
          unitSystem: body.unitSystem ?? 'metric',
          locale: body.locale ?? 'en',
          orgId: await insertOrganisation(tx, name),
        };
        return grantEntry(tx, await insertUser(tx, details, await argon2.hash(body.password)));
      }),
  );

  app.post(
    '/auth/reset',
    { config, schema: { summary: 'Mail a code that resets a password', ...asking } },
    ({ body, ip }) => mailCode(pool, 'reset', body, ip),
  );

  app.post(
    '/auth/reset/confirm',
    {
      config,
      schema: {
        summary: 'Set the new password, end every session and sign in',
        body: Type.Object(answer),
        response: { 200: Entry },
      },
    },
    ({ body, ip }) =>
      redeemCode(pool, 'reset', body, async (tx, email) => {
        const login = await findLogin(tx, email);
        if (!login) return undefined;
        await replacePassword(tx, login.user, body.password);
        await renew(tx, allowances.wrongPasswords(email, ip));
        return grantEntry(tx, login.user);
      }),
  );
};
