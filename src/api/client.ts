import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError } from './errors';
import type { Schemas } from './types';

const timeoutMs = 15_000;

export interface ApiClientOptions {
  serverUrl: string;
  isOnline(): boolean;
  /** Receives the server's RFC 3339 time with the program zone's offset. */
  onServerTime(time: string): void;
  session?: {
    getToken(): string;
    onTokenReissued(token: string): void;
    onUnauthorized(error: ApiError): void;
  };
}

export interface ApiRequest extends Pick<AxiosRequestConfig, 'params' | 'data'> {
  idempotencyKey?: string;
}

export interface ApiClient {
  /** Resolves to the response body, or rejects with an ApiError. */
  send<Body = void>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    request?: ApiRequest,
  ): Promise<Body>;
}

export function createApiClient({
  serverUrl,
  isOnline,
  onServerTime,
  session,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: serverUrl, timeout: timeoutMs, validateStatus: null });

  function readResponse<Body>({ status, headers, data }: AxiosResponse, elapsedMs: number): Body {
    const serverTime = headers['x-server-time'];
    // Without the header the answer is from a proxy or a Wi-Fi sign-in page,
    // and even a 200 does not mean that the write was stored.
    if (typeof serverTime !== 'string') {
      throw new ApiError(status >= 500 ? 'unavailable' : 'no_response');
    }
    // A response that waited for a suspended app can be hours old.
    if (elapsedMs <= timeoutMs) {
      onServerTime(serverTime);
    }
    const reissuedToken = headers['x-session-token'];
    if (typeof reissuedToken === 'string') {
      session?.onTokenReissued(reissuedToken);
    }
    if (status < 400) {
      return data;
    }
    const problem: Schemas['Problem'] = data;
    const error = new ApiError(problem.code ?? 'internal', problem);
    if (status === 401) {
      session?.onUnauthorized(error);
    }
    throw error;
  }

  return {
    async send(method, url, { idempotencyKey, ...request } = {}) {
      if (!isOnline()) {
        throw new ApiError('offline');
      }
      const headers = {
        Authorization: session && `Bearer ${session.getToken()}`,
        'Idempotency-Key': idempotencyKey,
      };
      const sentAtMs = Date.now();
      const response = await http.request({ ...request, method, url, headers }).catch(() => {
        throw new ApiError('no_response');
      });
      return readResponse(response, Date.now() - sentAtMs);
    },
  };
}
