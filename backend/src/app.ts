import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { limits } from '../../domain/limits';
import { requireSignIn } from './auth/guard';
import { features } from './features';
import type { Parts } from './http/context';
import { answerErrors } from './http/errors';
import { describeApi } from './http/openapi';
import { limitRequests } from './http/rate-limit';

/** The source that lets a page load images from a tile address such as `https://{s}.example.com/{z}/{x}/{y}.png`. */
const tileSource = (template: string) => /^https?:\/\/[^/]+/.exec(template.replace('{s}', '*')) ?? [];

export async function createBackend(parts: Parts) {
  const { pool, settings } = parts;
  const app = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      // The route's pattern, because an address can hold an invitation or an authorisation code.
      serializers: { req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions.url, remoteAddress: ip }) },
    },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: limits.requestBytes,
    genReqId: () => randomUUID(),
  });
  answerErrors(app);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:', ...tileSource(settings.MAP_TILE_URL)],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
  await app.register(cors, {
    origin: settings.CORS_ORIGINS.split(',').map((origin) => origin.trim()),
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: limits.uploadBytes, files: 1, fields: 20 } });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await describeApi(app);
  await app.register(staticFiles, { root: path.resolve(settings.WEB_DIR) });

  await app.register(async (api) => {
    requireSignIn(api, pool);
    await limitRequests(api, settings.REQUESTS_PER_MINUTE);
    api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
    api.get(
      '/health',
      { config: { open: true }, logLevel: 'warn', schema: { summary: 'Whether the database answers' } },
      async () => {
        await pool.query('SELECT 1');
        return { status: 'ok' };
      },
    );
    api.get('/openapi.json', { config: { open: true }, schema: { summary: 'This page' } }, () => app.swagger());
    for (const routes of features) await api.register(routes, parts);
  });
  return app;
}
