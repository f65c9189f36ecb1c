import Type from 'typebox';
import { displays } from '../../../../domain/prescriptions/displays';
import type { MachinePlatform } from '../platform';
import { problems } from '../problems';
import type { MachinerySettings } from '../settings';
import { deereAccount } from './account';
import { bodyOf, exchange, REQUEST_MS, withBackoff } from './http';

const SCOPES = 'ag3 eq1 files org1 offline_access';

const Grant = Type.Object({
  access_token: Type.String(),
  refresh_token: Type.Optional(Type.String()),
  expires_in: Type.Number(),
});

/** John Deere Operations Center. `returnUrl` must be registered with Deere as the application's redirect address. */
export function deerePlatform(settings: MachinerySettings, returnUrl: string): MachinePlatform {
  const { DEERE_CLIENT_ID: clientId, DEERE_CLIENT_SECRET: secret } = settings;
  const issuer = settings.DEERE_ISSUER_URL.replace(/\/$/, '');

  async function requestTokens(form: Record<string, string>) {
    const signal = AbortSignal.timeout(REQUEST_MS);
    const headers = {
      accept: 'application/json',
      authorization: `Basic ${Buffer.from(`${clientId}:${secret}`).toString('base64')}`,
    };
    const reply = await withBackoff(signal, () =>
      exchange(`${issuer}/v1/token`, { method: 'POST', headers, body: new URLSearchParams(form), signal }),
    );
    if (reply.status === 400 && reply.text.includes('invalid_grant')) throw problems.lapsed();
    const grant = bodyOf(reply, Grant);
    return {
      accessToken: grant.access_token,
      refreshToken: grant.refresh_token ?? form.refresh_token ?? '',
      expiresAt: Date.now() + grant.expires_in * 1000,
    };
  }

  return {
    shapefileFolder: displays.deere.folder,
    signInUrl(state) {
      const query = { response_type: 'code', client_id: clientId, redirect_uri: returnUrl, scope: SCOPES, state };
      return `${issuer}/v1/authorize?${new URLSearchParams(query)}`;
    },
    redeem: (code) => requestTokens({ grant_type: 'authorization_code', code, redirect_uri: returnUrl }),
    refresh: (token) => requestTokens({ grant_type: 'refresh_token', refresh_token: token }),
    account: (token, signal) => deereAccount({ settings, token, signal }, returnUrl),
  };
}
