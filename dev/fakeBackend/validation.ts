import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import type { Schemas } from '../../src/api/types';
import { contract } from '../contract';

const ajv = new Ajv({ strict: false });
addFormats(ajv);
ajv.addSchema({ components: contract.components }, 'contract');

/** Checks value against a `#/components/schemas/...` reference of openapi.yaml. */
export function listSchemaErrors(reference: string, value: unknown): Schemas['FieldError'][] {
  ajv.validate(`contract${reference}`, value);
  return (ajv.errors ?? []).map(error => ({
    field: error.params.missingProperty ?? error.instancePath.slice(1).replaceAll('/', '.'),
    code: 'invalid',
    detail: error.message ?? '',
  }));
}
