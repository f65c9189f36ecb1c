import { envSchema } from 'env-schema';
import Type from 'typebox';

const Settings = Type.Object({
  DATABASE_URL: Type.String({ minLength: 1 }),
  MEDIA_DIR: Type.String({ minLength: 1 }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ default: 3000 }),
  /** Other origins whose pages may call the API, separated by commas. */
  CORS_ORIGINS: Type.String({ default: '' }),
  /** The exported browser app, served beside the API. */
  WEB_DIR: Type.String({ default: 'dist/web' }),
  MAP_TILE_URL: Type.String({ default: '' }),
  MAP_TILE_ATTRIBUTION: Type.String({ default: '' }),
  LOG_LEVEL: Type.String({ default: 'info' }),
});
export type Settings = Type.Static<typeof Settings>;

export const readSettings = (data: Record<string, string | undefined>) =>
  envSchema<Settings>({ schema: Settings, data, env: false });
