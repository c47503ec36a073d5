import { eraseAgain } from '../rules/erasing';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ byId }) => ({ delete: byId })) satisfies Schemas;

/** What the owner's device tells a restored server of something that had been erased. */
export const erasure: EntityRules<typeof schemas> = {
  schemas,
  writer: 'owner',
  key: ({ id }) => `${id}/erasure`,
  names: ({ id }) => [id],
  delete: (edit, { id }) => eraseAgain(edit, id),
};
