import Type from 'typebox';
import Value from 'typebox/value';
import type { TokenSource } from '../platform';
import { problems } from '../problems';
import type { MachinerySettings } from '../settings';
import { accepted, bodyOf, exchange, REQUEST_MS, trusted, withBackoff } from './http';

const AXIOM = 'application/vnd.deere.axiom.v3+json';
const MAX_PAGES = 500;

export const Links = Type.Optional(Type.Array(Type.Object({ rel: Type.String(), uri: Type.String() })));
const Page = Type.Object({ links: Links, values: Type.Array(Type.Unknown()) });

export const linkOf = ({ links }: { links?: Type.Static<typeof Links> }, rel: string) =>
  links?.find((link) => link.rel === rel)?.uri;

export interface Access {
  settings: MachinerySettings;
  token: TokenSource;
  signal: AbortSignal;
}

/** The conventions that all of Deere's routes share: bearer tokens, media types, paging and `Location`. */
export function deereApi({ settings, token, signal }: Access) {
  const hosts = [settings.DEERE_API_URL, settings.DEERE_EQUIPMENT_URL];

  async function once(method: string, link: string, content?: Uint8Array | object, accept = AXIOM) {
    const { href } = trusted(link, ...hosts);
    const isFile = content instanceof Uint8Array;
    const send = (bearer: string) =>
      exchange(href, {
        method,
        headers: {
          accept,
          authorization: `Bearer ${bearer}`,
          ...(content && { 'content-type': isFile ? 'application/octet-stream' : AXIOM }),
        },
        body: isFile ? (content as Uint8Array<ArrayBuffer>) : JSON.stringify(content),
        signal: isFile ? signal : AbortSignal.any([signal, AbortSignal.timeout(REQUEST_MS)]),
      });
    const bearer = await token();
    const reply = await send(bearer);
    return reply?.status === 401 ? send(await token(bearer)) : reply;
  }

  /** For requests that can safely be repeated. */
  const request = async (...call: Parameters<typeof once>) => accepted(await withBackoff(signal, () => once(...call)));

  /** The entries of every page that have the shape asked for. */
  async function list<T extends Type.TSchema>(first: string, entry: T, accept?: string): Promise<Type.Static<T>[]> {
    const entries: Type.Static<T>[] = [];
    const seen = new Set<string>();
    for (let link: string | undefined = first; link;) {
      if (seen.has(link) || seen.add(link).size > MAX_PAGES) throw problems.unexpected();
      const page: Type.Static<typeof Page> = bodyOf(await request('GET', link, undefined, accept), Page);
      for (const value of page.values) if (Value.Check(entry, value)) entries.push(value);
      link = linkOf(page, 'nextPage');
    }
    return entries;
  }

  /** Makes something and gives its id. Deere takes no idempotency key, so after a doubtful attempt `find` goes first. */
  async function create(link: string, content: object, maybeMade: boolean, find: () => Promise<string | undefined>) {
    const made = await withBackoff(
      signal,
      async (inDoubt) => (maybeMade || inDoubt ? await find() : undefined) ?? once('POST', link, content),
    );
    if (typeof made === 'string') return made;
    const id = /[\w-]+$/.exec(trusted(accepted(made).headers.get('location'), ...hosts).pathname)?.[0];
    if (!id) throw problems.unexpected();
    return id;
  }

  return { request, list, create };
}
