import type { components } from './schema';

/** The API's object types by their OpenAPI name. */
export type Schemas = components['schemas'];
