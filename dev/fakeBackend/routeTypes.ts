import type { operations } from '../../src/api/generated/schema';
import type { Schemas } from '../../src/api/types';
import type { FakeResident, FakeState } from './state';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;
type Responses<Id extends keyof operations> = operations[Id]['responses'];

export interface FakeRequest<Body = unknown> {
  state: FakeState;
  /** Not set for a public operation. */
  resident: FakeResident;
  /** The path's {id}. */
  id: string;
  query: Record<string, string | undefined>;
  body: Body;
}

/** Handlers by operationId, typed by the generated API types. */
export type FakeRoutes = {
  [Id in keyof operations]?: (
    request: FakeRequest<JsonContent<operations[Id]['requestBody']>>,
  ) => JsonContent<Responses<Id>[Exclude<keyof Responses<Id>, 'default'>]>;
};

/** Thrown by a handler to answer with a problem document. */
export class FakeProblem extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ProblemCode'],
    readonly extras: Pick<Schemas['Problem'], 'errors' | 'retryAfterSeconds'> = {},
  ) {
    super(code);
  }
}
