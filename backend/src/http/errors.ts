import type { FastifyError, FastifyInstance } from 'fastify';
import { notFound, Refusal } from '../../../domain/refusal';

function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', 'This is larger than the server accepts.', undefined, status);
  if (status === 429)
    return new Refusal('too_many_requests', 'Too many attempts. Wait a little and try again.', undefined, status);
  return status < 500 ? new Refusal('bad_request', error.message, undefined, status) : undefined;
}

/** Gives every failure the one error shape. */
export function answerErrors(app: FastifyInstance) {
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    let refusal = asRefusal(error);
    if (!refusal) {
      request.log.error({ err: error }, 'request failed');
      refusal = new Refusal('server_error', 'The server could not do this. Try again.', undefined, 500);
    }
    return reply.status(refusal.status).send({ error: { ...refusal.toProblem(), requestId: request.id } });
  });
}
