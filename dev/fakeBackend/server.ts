import { once } from 'node:events';
import { createServer, STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { toWallClock } from '../../src/models/dates';
import { dispatchRequest } from './dispatch';
import { FakeProblem } from './routeTypes';
import { FakeState, utcOffsetMinutes } from './state';

export type FakeBackend = Awaited<ReturnType<typeof startFakeBackend>>;

/** Replaces a response. `respond` runs the real handler; without a call the request has no effect. */
type Interceptor = (
  request: IncomingMessage,
  response: ServerResponse,
  respond: () => Promise<void>,
) => void;

const corsHeaders = new Map(
  ['Origin', 'Methods', 'Headers'].map(name => [`Access-Control-Allow-${name}`, '*']),
)
  .set('Access-Control-Allow-Headers', 'Authorization, Content-Type, Idempotency-Key')
  .set('Access-Control-Expose-Headers', '*');

export function sendProblem(response: ServerResponse, { status, code, extras }: FakeProblem): void {
  response.writeHead(status, { 'Content-Type': 'application/problem+json' });
  response.end(
    JSON.stringify({ title: STATUS_CODES[status], status, code, detail: code, ...extras }),
  );
}

async function respond(
  state: FakeState,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    if (request.url === '/dev/clock') {
      const { time } = (await json(request)) as { time: string };
      state.clockOffsetMs = Date.parse(time) - Date.now();
      response.end();
      return;
    }
    const { status, body } = await dispatchRequest(state, request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  } catch (error) {
    if (!(error instanceof FakeProblem)) {
      console.error(error);
    }
    sendProblem(response, error instanceof FakeProblem ? error : new FakeProblem(500, 'internal'));
  }
}

/** Starts the in-memory backend on loopback. Port 0 picks a free port. */
export async function startFakeBackend(port = 0) {
  const state = new FakeState();
  /** "METHOD /path" of each request so far. */
  const requestLog: string[] = [];
  let interceptor: Interceptor | undefined;

  const server = createServer((request, response) => {
    response.setHeaders(corsHeaders);
    response.setHeader(
      'X-Server-Time',
      toWallClock(state.now(), utcOffsetMinutes).format('YYYY-MM-DDTHH:mm:ss[+09:00]'),
    );
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    requestLog.push(`${request.method} ${request.url?.split('?')[0]}`);
    const runHandler = () => respond(state, request, response);
    return interceptor ? interceptor(request, response, runHandler) : runHandler();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    requestLog,
    /** Pass undefined to answer normally again. */
    intercept(nextInterceptor: Interceptor | undefined) {
      interceptor = nextInterceptor;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
