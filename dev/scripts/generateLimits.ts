// Writes the numeric limits of openapi.yaml as constants, so that forms and the server share them.
import { writeFileSync } from 'node:fs';

import { contract, type Schema } from '../contract';

const limitKeywords = ['minimum', 'maximum', 'maxItems'];

function collectLimits(schema: Schema) {
  return [schema, ...(schema.allOf ?? [])]
    .flatMap(part => Object.entries(part.properties ?? {}))
    .map(([name, property]) => {
      const limits = Object.entries(property).filter(([key]) => limitKeywords.includes(key));
      return [name, Object.fromEntries(limits)] as const;
    })
    .filter(([, limits]) => Object.keys(limits).length > 0);
}

const limitsBySchema = Object.entries(contract.components.schemas)
  .map(([name, schema]) => [name, Object.fromEntries(collectLimits(schema))] as const)
  .filter(([, limits]) => Object.keys(limits).length > 0);

writeFileSync(
  'src/api/generated/limits.ts',
  '// This file was auto-generated from server/openapi.yaml. DO NOT EDIT.\n' +
    `export const limits = ${JSON.stringify(Object.fromEntries(limitsBySchema), null, 2)} as const;\n`,
);
