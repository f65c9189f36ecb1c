import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

/**
 * Limits each session, and each address on the open routes. A route sets its own limit with
 * `config.rateLimit`. Counts are kept per process.
 */
export async function limitRequests(app: FastifyInstance, perMinute: number) {
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.sessionId || request.ip,
  });
}
