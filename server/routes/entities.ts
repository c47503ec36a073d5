import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { parentIdOf, rulesOf, type Change } from '@/core/changes/change';
import { parseChange } from '@/core/changes/parseChange';
import { judgeDirect } from '@/core/commit/judge';
import { Refusal } from '@/core/protocol/errors';
import type { EntityRow } from '@/core/league/rows';
import { publicEntity } from '@/core/reading/entities';
import { eraseNow } from '@/core/rules/erasing';
import { commitTo } from '@/server/commit/committer';
import { findLeagues } from '@/server/commit/load';
import { callerOf } from '@/server/http/caller';
import { idParam } from '@/server/http/idParam';
import { personOf } from '@/server/leagues/people';
import { ratingsAsJson } from '@/server/leagues/ratings';

type Kind = EntityRow['kind'];
type EntityChange = Extract<Change, { entity: Kind }>;

const DELETABLE = ['athlete', 'tryout', 'event', 'skill'] as const;

function toChange(entity: Kind, op: Change['op'], fields: object): EntityChange {
  const now = new Date().toISOString();
  const payload = { ...fields, updatedAt: now };
  return parseChange({ id: randomUUID(), entity, op, createdAt: now, payload }) as EntityChange;
}

async function leagueOf(entityId: string): Promise<string> {
  const leagueId = (await findLeagues([entityId])).get(entityId);
  if (!leagueId) throw new Refusal('not_found');
  return leagueId;
}

/** Sends a REST call down the write path. Resolves to the entity as it then is, if it still is. */
async function write(
  leagueId: string,
  userId: string,
  change: EntityChange,
  expects: 'new' | 'existing',
): Promise<object | undefined> {
  const sender = await personOf(userId, change.entity === 'league');
  const { result } = await commitTo(leagueId, { userId, changes: [change] }, (commit) => {
    judgeDirect(commit, sender, change, expects);
    const row = commit.state.get(change.entity, change.payload.id);
    return row && publicEntity(commit.state, row, userId);
  });
  return result;
}

/** The REST door: create, edit, delete, restore and erase for each of the owner's entities. */
export function entityRoutes(): Router {
  const router = Router();

  for (const kind of ['league', ...DELETABLE] as const) {
    router.post(`/${kind}s`, async (request, response) => {
      const change = toChange(kind, 'upsert', {
        ...request.body,
        id: request.body.id ?? randomUUID(),
      });
      const parentId = parentIdOf(change);
      if (!parentId) throw new Refusal('invalid', `${rulesOf(change).parent} is required.`);
      const leagueId = kind === 'league' ? parentId : await leagueOf(parentId);
      response.status(201).json(await write(leagueId, callerOf(response).userId, change, 'new'));
    });

    router.patch(`/${kind}s/:id`, async (request, response) => {
      const id = idParam(request);
      const change = toChange(kind, 'upsert', { ...request.body, id });
      response.json(await write(await leagueOf(id), callerOf(response).userId, change, 'existing'));
    });

    router.delete(`/${kind}s/:id`, async (request, response) => {
      const id = idParam(request);
      const change = toChange(kind, 'delete', { id });
      await write(await leagueOf(id), callerOf(response).userId, change, 'existing');
      response.status(204).end();
    });
  }

  for (const kind of DELETABLE) {
    router.post(`/${kind}s/:id/restore`, async (request, response) => {
      const id = idParam(request);
      const change = toChange(kind, 'upsert', { id, restore: true });
      response.json(await write(await leagueOf(id), callerOf(response).userId, change, 'existing'));
    });

    router.post(`/${kind}s/:id/erase`, async (request, response) => {
      const { userId } = callerOf(response);
      const id = idParam(request);
      await commitTo(await leagueOf(id), { userId, erases: [id] }, ({ state }) =>
        eraseNow(state, userId, kind, id),
      );
      response.status(204).end();
    });
  }

  router.get('/tryouts/:id/ratings', async (request, response) => {
    const { userId } = callerOf(response);
    const id = idParam(request);
    const pieces = await ratingsAsJson(await leagueOf(id), id, userId);
    await pipeline(pieces, response.type('json'));
  });

  return router;
}
