import Type from 'typebox';

const optional = Type.String({ default: '' });

export const machinerySettings = {
  DEERE_CLIENT_ID: optional,
  DEERE_CLIENT_SECRET: optional,
  /** Has no default, because Deere gives sandbox and production applications different ones. */
  DEERE_API_URL: optional,
  /** 32 random bytes in base64, which encrypt the platform's tokens in the database. */
  MACHINERY_TOKEN_KEY: optional,
  DEERE_ISSUER_URL: Type.String({ default: 'https://signin.johndeere.com/oauth2/aus78tnlaysMraFhC1t7' }),
  DEERE_EQUIPMENT_URL: Type.String({ default: 'https://equipmentapi.deere.com/isg/equipment' }),
  DEERE_CONNECTIONS_URL: Type.String({ default: 'https://connections.deere.com' }),
  MACHINERY_POLL_SECONDS: Type.Number({ exclusiveMinimum: 0, default: 30 }),
};

export type MachinerySettings = Type.Static<Type.TObject<typeof machinerySettings>>;

const required = ['DEERE_CLIENT_ID', 'DEERE_CLIENT_SECRET', 'DEERE_API_URL', 'MACHINERY_TOKEN_KEY'] as const;
const addresses = ['DEERE_API_URL', 'DEERE_ISSUER_URL', 'DEERE_EQUIPMENT_URL', 'DEERE_CONNECTIONS_URL'] as const;

/** Whether sending to machines is switched on. Throws if the settings are only partly right. */
export function isMachineryOn(settings: MachinerySettings): boolean {
  const missing = required.filter((name) => !settings[name]);
  if (missing.length === required.length) return false;
  if (missing.length) throw new Error(`Sending to machines also needs ${missing.join(', ')}.`);
  if (Buffer.from(settings.MACHINERY_TOKEN_KEY, 'base64').length !== 32)
    throw new Error('MACHINERY_TOKEN_KEY must be 32 bytes in base64. Make one with: openssl rand -base64 32');
  for (const name of addresses) {
    const secure = /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost):\d+(\/|$))/.test(settings[name]);
    if (!secure || !URL.canParse(settings[name])) throw new Error(`${name} must be an https address.`);
  }
  return true;
}
