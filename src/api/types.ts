import type { components } from './generated/schema';

/** The schemas of server/openapi.yaml by name. */
export type Schemas = components['schemas'];
