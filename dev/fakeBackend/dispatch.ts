import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { contract, type Operation } from '../contract';
import { routes } from './routes';
import { FakeProblem, type FakeRequest } from './routeTypes';
import type { FakeResident, FakeState } from './state';
import { listSchemaErrors } from './validation';

function findOperation(method: string, pathname: string): { operation: Operation; id: string } {
  for (const [path, operations] of Object.entries(contract.paths)) {
    const match = new RegExp(`^${path.replace('{id}', '([^/]+)')}$`).exec(pathname);
    const operation = operations[method.toLowerCase()];
    if (match && operation) {
      return { operation, id: match[1] ?? '' };
    }
  }
  throw new FakeProblem(404, 'not_found');
}

function authenticate(state: FakeState, request: IncomingMessage): FakeResident {
  const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
  const resident = state.residents.find(candidate => candidate.token === token);
  if (!resident) {
    throw new FakeProblem(
      401,
      state.revokedTokens.has(token) ? 'session_revoked' : 'session_invalid',
    );
  }
  return resident;
}

async function readBody(request: IncomingMessage, operation: Operation): Promise<unknown> {
  const reference = operation.requestBody?.content['application/json']?.schema.$ref;
  if (!reference) {
    return undefined;
  }
  const body = JSON.parse(await text(request));
  const errors = listSchemaErrors(reference, body);
  if (errors.length > 0) {
    throw new FakeProblem(422, 'invalid_input', { errors });
  }
  return body;
}

/** Runs the request's handler. The request and the result must both match openapi.yaml. */
export async function dispatchRequest(
  state: FakeState,
  request: IncomingMessage,
): Promise<{ status: number; body: unknown }> {
  const url = new URL(request.url ?? '/', 'http://localhost');
  const { operation, id } = findOperation(request.method ?? 'GET', url.pathname);
  const handle = (routes as Record<string, (request: FakeRequest) => unknown>)[
    operation.operationId
  ];
  if (!handle) {
    throw new FakeProblem(404, 'not_found');
  }
  const resident = (operation.security ? undefined : authenticate(state, request)) as FakeResident;
  const requestBody = await readBody(request, operation);

  const key = String(request.headers['idempotency-key'] ?? '');
  const body =
    state.resultsByIdempotencyKey.get(key) ??
    handle({ state, resident, id, query: Object.fromEntries(url.searchParams), body: requestBody });
  if (key) {
    state.resultsByIdempotencyKey.set(key, body);
  }

  const [status = '200'] = Object.keys(operation.responses);
  const reference = operation.responses[status]?.content?.['application/json']?.schema.$ref;
  const errors = reference ? listSchemaErrors(reference, body) : [];
  if (errors.length > 0) {
    throw new Error(
      `${operation.operationId} response does not match its schema: ${JSON.stringify(errors)}`,
    );
  }
  return { status: Number(status), body };
}
