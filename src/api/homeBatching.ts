import type { ApiClient, ApiRequest } from './client';
import type { Schemas } from './types';

type HomeField = keyof Schemas['Home'];

const homeFieldsByPath = new Map<string, HomeField>([
  ['/profile', 'profile'],
  ['/points', 'points'],
  ['/notices', 'notices'],
  ['/activity', 'activity'],
]);

interface Batch {
  requests: Map<HomeField, ApiRequest | undefined>;
  /** Resolves to undefined when the batch lacks one of Home's fields. */
  home: Promise<Schemas['Home'] | undefined>;
}

/**
 * Sends the four reads of the Home screen as one GET /home when they start in the same tick.
 * The queries stay separate, so each can still be invalidated and fetched by itself.
 */
export function withHomeBatching(api: ApiClient): ApiClient {
  let openBatch: Batch | undefined;

  function createBatch(): Batch {
    const requests: Batch['requests'] = new Map();
    const home = Promise.resolve().then(() => {
      openBatch = undefined;
      return requests.size === homeFieldsByPath.size
        ? api.send<Schemas['Home']>('GET', '/home', requests.get('activity'))
        : undefined;
    });
    return { requests, home };
  }

  return {
    async send<Body>(...[method, path, request]: Parameters<ApiClient['send']>) {
      const isFirstPageRead = method === 'GET' && !request?.params?.cursor;
      const field = isFirstPageRead ? homeFieldsByPath.get(path) : undefined;
      if (field && !openBatch?.requests.has(field)) {
        openBatch ??= createBatch();
        openBatch.requests.set(field, request);
        const home = await openBatch.home;
        if (home) {
          return home[field] as Body;
        }
      }
      return api.send<Body>(method, path, request);
    },
  };
}
