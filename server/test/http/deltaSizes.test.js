import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byKind } from '@firstfans/contract';
import fc from 'fast-check';
import { createEdition } from '../../src/catalog/edition.js';
import { loadSnapshot } from '../../src/catalog/snapshot.js';
import { idsOf, NOW } from '../support/running.js';

const publishSizes = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 400 })),
  { minLength: 1, maxLength: 40, size: 'max' },
);

test('any "since" gets all it lacks and little more, from a few replies built once', async () => {
  const property = fc.asyncProperty(publishSizes, async (sizes) => {
    const games = sizes.flatMap((size, publish) =>
      Array.from({ length: size }, (_, n) => ({ id: `${publish}-${n}`, stamp: 2 * (publish + 1) })),
    );
    const asOf = games.at(-1).stamp;
    const read = () => ({ catalogId: 'test', asOf, changes: { ...byKind(() => []), games } });
    const edition = createEdition(await loadSnapshot({ read }), NOW);

    const largeReplies = new Map();
    for (let since = -1; since <= asOf; since += 1) {
      const reply = await edition.replySince(since);
      const sent = new Set(JSON.parse(reply.plain).removed.games);
      const lacking = idsOf(games.filter(({ stamp }) => stamp > since));
      assert.ok(lacking.every((id) => sent.has(id)));
      assert.ok(sent.size <= lacking.length * (lacking.length <= 250 ? 1 : 2));
      assert.equal(await edition.replySince(since), reply);
      if (sent.size > 250) largeReplies.set(reply, sent.size);
    }
    const held = [...largeReplies.values()].reduce((sum, size) => sum + size, 0);
    assert.ok(held <= 3 * games.length, `${held} changes held for a catalog of ${games.length}`);
  });
  await fc.assert(property, { seed: 5, numRuns: 30 });
});
