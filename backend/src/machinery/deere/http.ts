import { setTimeout as wait } from 'node:timers/promises';
import type Type from 'typebox';
import Value from 'typebox/value';
import { problems } from '../problems';

const ATTEMPTS = 4;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 30_000;
export const REQUEST_MS = 20_000;

interface Reply {
  status: number;
  headers: Headers;
  text: string;
}

/** One request. Null if no whole answer came. A redirect is never followed, since it could lead anywhere. */
export async function exchange(url: string, init: RequestInit): Promise<Reply | null> {
  try {
    const response = await fetch(url, { ...init, redirect: 'manual' });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch {
    return null;
  }
}

/** `Retry-After` is a number of seconds or a date. */
function waitAfter(reply: Reply | null, attempt: number) {
  const asked = reply?.headers.get('retry-after') ?? '';
  const milliseconds = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now();
  return Number.isNaN(milliseconds)
    ? FIRST_WAIT_MS * 2 ** attempt * (1 + Math.random() / 4)
    : Math.max(0, milliseconds);
}

/**
 * Repeats a request after a 429, a 5xx or no answer, waiting longer each time.
 * `inDoubt` tells the next attempt that an earlier one may have been carried out all the same.
 */
export async function withBackoff<Answer extends Reply | string>(
  signal: AbortSignal,
  send: (inDoubt: boolean) => Promise<Answer | null>,
): Promise<Answer> {
  let inDoubt = false;
  for (let attempt = 0; !signal.aborted; attempt++) {
    const answer = await send(inDoubt);
    const reply = typeof answer === 'string' ? null : (answer as Reply | null);
    if (answer && (!reply || (reply.status !== 429 && reply.status < 500))) return answer;
    if (reply?.status !== 429) inDoubt = true;
    const pause = waitAfter(reply, attempt);
    if (attempt + 1 === ATTEMPTS || pause > LONGEST_WAIT_MS) break;
    await wait(pause, undefined, { signal }).catch(() => {});
  }
  throw problems.unavailable();
}

export function accepted(reply: Reply): Reply {
  if (reply.status < 300) return reply;
  const problem = { 401: problems.lapsed, 403: problems.denied }[reply.status] ?? problems.refused;
  throw Object.assign(problem(), { cause: new Error(`HTTP ${reply.status}: ${reply.text.slice(0, 500)}`) });
}

export function bodyOf<T extends Type.TSchema>(reply: Reply, schema: T): Type.Static<T> {
  const { text } = accepted(reply);
  try {
    const body: unknown = JSON.parse(text);
    if (Value.Check(schema, body)) return body;
  } catch {
    // Text that is not JSON is as unusable as JSON of the wrong shape.
  }
  throw problems.unexpected();
}

/** A link from a reply, which may be used only if it is on one of the configured hosts. */
export function trusted(link: string | null, ...configured: string[]): URL {
  const url = link && URL.canParse(link, configured[0]) ? new URL(link, configured[0]) : null;
  if (!url || !configured.some((address) => new URL(address).origin === url.origin)) throw problems.unexpected();
  return url;
}
