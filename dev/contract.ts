import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export interface Schema {
  properties?: Record<string, Record<string, unknown>>;
  allOf?: Schema[];
}

export interface Operation {
  operationId: string;
  security?: unknown[];
  requestBody?: { content: Record<string, { schema: { $ref: string } }> };
  responses: Record<string, { content?: Record<string, { schema: { $ref?: string } }> }>;
}

interface Contract {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
}

/** The parts of server/openapi.yaml that the dev tools read. */
export const contract: Contract = parse(readFileSync('server/openapi.yaml', 'utf8'));
