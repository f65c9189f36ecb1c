import { envSchema } from 'env-schema';
import Type from 'typebox';
import { machinerySettings } from './machinery/settings';

const Settings = Type.Object({
  DATABASE_URL: Type.String({ minLength: 1 }),
  MEDIA_DIR: Type.String({ minLength: 1 }),
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: Type.String({ minLength: 1 }),
  /** Where users reach this server, for links in mail and returns from other sites. */
  PUBLIC_URL: Type.String({ pattern: '^https?://[^/]+$' }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ default: 3000 }),
  /** Other origins whose pages may call the API, separated by commas. */
  CORS_ORIGINS: Type.String({ default: '' }),
  /** The exported browser app, served beside the API. */
  WEB_DIR: Type.String({ default: 'dist/web' }),
  MAP_TILE_URL: Type.String({ default: '' }),
  MAP_TILE_ATTRIBUTION: Type.String({ default: '' }),
  LOG_LEVEL: Type.String({ default: 'info' }),
  /** The addresses of reverse proxies whose X-Forwarded-For is believed, separated by commas. */
  TRUSTED_PROXIES: Type.String({ default: 'loopback' }),
  REQUESTS_PER_MINUTE: Type.Integer({ minimum: 1, default: 6000 }),
  ...machinerySettings,
});
export type Settings = Type.Static<typeof Settings>;

export const readSettings = (data: Record<string, string | undefined>) =>
  envSchema<Settings>({ schema: Settings, data, env: false });

/** The environment, over a `.env` file in the working folder if there is one. */
export const readReleaseSettings = () => envSchema<Settings>({ schema: Settings, dotenv: true });
