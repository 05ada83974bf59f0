// These tests find routes in the OpenAPI document and tables in the database, so a new feature joins them by itself.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { setModerator } from '#modules/moderation';
import { allItems, ok, type Client, type Json, type Reply } from '#testing/client';
import { readOperations, unbounded, type Inputs, type Operation } from '#testing/openapi';
import { plantMember, SECRETS } from '#testing/planted-member';
import { readEveryRow, type StoredRow } from '#testing/stored-rows';
import { serverForFile } from '#testing/suite';
import { populate } from './demo/community/seed';

const server = await serverForFile({ env: { LIMIT_SCALE: '1000' } });
const community = await populate(server);
const operations = await readOperations(server.signedOut);
const KINDS = server.ctx.features
  .flatMap(({ reportable }) => reportable?.type ?? [])
  .filter((type) => type !== 'user');
const SLOW = { timeout: 120_000 };

const { owner, records, photoFiles } = await plantMember(server, operations);

const mentions = ({ text }: StoredRow, markers: string[]): boolean =>
  markers.some((marker) => text.toLowerCase().includes(marker.toLowerCase()));
const leaksIn = (seen: unknown): string[] =>
  [...Object.values(SECRETS), '$argon2'].filter((secret) => JSON.stringify(seen).includes(secret));

/** The owner's records, and one from each table, since a route does not say which kind its id names. */
async function recordIds(): Promise<string[]> {
  const rows = (await readEveryRow(server.ctx)).filter(({ values }) => typeof values.id === 'string');
  const firstOfEach = (list: StoredRow[]): string[] => [
    ...new Map(list.map(({ table, values }) => [table, values.id])).values(),
  ];
  return [
    ...new Set([
      owner.id,
      ...Object.values(records),
      ...firstOfEach(rows),
      ...firstOfEach(rows.filter((row) => mentions(row, [owner.id]))),
    ]),
  ];
}

/** A route's sample once for each value of a `type` or `view` parameter, which picks the code that runs. */
function variantsOf(operation: Operation, id: string): Inputs[] {
  const inputs = operation.sample(id);
  const name = ['type', 'view'].find((selector) => operation.fields.query[selector]?.enum);
  if (!name) return [inputs];
  return operation.fields.query[name].enum.map((value: string) => ({
    ...inputs,
    query: { ...inputs.query, [name]: value },
  }));
}

const takesId = ({ fields }: Operation): boolean =>
  Object.keys(fields.path).length > 0 || 'targetId' in fields.body;

describe('every kind of post', () => {
  it('is hidden by three reports from all but its owner, reviewed with blood requests first, and restored', async () => {
    const [reader, ...reporters] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
    const moderator = server.actAs(community.member('emma').id);
    const posts = KINDS.map((kind) => ({ kind, id: records[`POST /${kind}s`] })).reverse();
    const statuses = (member?: Client): Promise<unknown[]> =>
      Promise.all(posts.map(async ({ kind, id }) => (await member?.get(`/${kind}s/${id}`))?.status));
    for (const { kind, id } of posts)
      for (const reporter of reporters)
        await ok(reporter.post('/reports', { targetType: kind, targetId: id, reason: 'spam' }));
    expect([await statuses(reader), await statuses(owner)]).toEqual([
      posts.map(() => 404),
      posts.map(() => 200),
    ]);

    const queue = await allItems(moderator, '/moderation/cases');
    // The demo's own case, about a member, is the oldest.
    const order = queue.map(({ targetType }) => targetType);
    expect(order.indexOf('user')).toBe(order.filter((type) => type === 'request').length);
    for (const { id } of queue)
      await ok(moderator.post(`/moderation/cases/${id}/verdict`, { verdict: 'restore' }));
    expect(await statuses(reader)).toEqual(posts.map(() => 200));
  });
});

describe('every route', () => {
  it('is found, with a post of every kind to try it on', () => {
    expect(operations.map(({ name }) => name)).toContain('POST /reports');
    expect(Object.keys(records)).toEqual(expect.arrayContaining(KINDS.map((kind) => `POST /${kind}s`)));
  });

  it('states the length of every text and list that it takes', () => {
    const open = operations.flatMap(({ name, fields }) =>
      unbounded({ properties: { ...fields.query, ...fields.body } }, name),
    );
    // Codes are checked against a fixed list.
    expect(open.filter((field) => !/country|currency/i.test(field))).toEqual([]);
  });

  it('refuses a signed-out caller, or is public and shows no member', async () => {
    for (const operation of operations) {
      const { status, body } = await operation.call(server.signedOut, operation.sample(owner.id));
      if (operation.isPublic) expect.soft(status, operation.name).toBeLessThan(500);
      else expect.soft(status, operation.name).toBe(401);
      expect.soft(JSON.stringify(body), operation.name).not.toMatch(/quillon/i);
    }
  });

  it("lets a stranger neither read what is private nor change what is another's", SLOW, async () => {
    const ids = await recordIds();
    const before = await readEveryRow(server.ctx);
    for (const operation of operations) {
      const stranger = await server.member();
      const socket = await stranger.connect();
      const calls = (takesId(operation) ? ids : [owner.id]).flatMap((id) => variantsOf(operation, id));
      const replies = await Promise.all(calls.map((inputs) => operation.call(stranger, inputs)));
      socket.close();
      expect
        .soft(
          replies.filter(({ status }) => status >= 500),
          operation.name,
        )
        .toEqual([]);
      expect.soft(leaksIn([replies.map(({ body }) => body), socket.frames]), operation.name).toEqual([]);
    }
    // Tallies, such as how many are going, move when a stranger acts for herself.
    const lasting = ({ table, text }: StoredRow): string =>
      table + text.replace(/"(\w*count|used|uses|members)":\d+/g, '');
    const after = new Set((await readEveryRow(server.ctx)).map(lasting));
    expect(before.map(lasting).filter((row) => !after.has(row))).toEqual([]);
  });

  it("keeps a stranger out of another member's rooms", async () => {
    const socket = await (await server.member()).connect();
    const signIn = (await readEveryRow(server.ctx)).find(
      (row) => row.table === 'sign_ins' && mentions(row, [owner.id]),
    );
    expect([
      await socket.join(`member:${owner.id}`),
      await socket.join(`signIn:${signIn?.values.id}`),
    ]).toEqual([false, false]);
    socket.close();
  });

  it('answers malformed input without a server fault', SLOW, async () => {
    await setModerator(server.ctx, owner.id, true);
    const ids = await recordIds();
    for (const operation of operations.filter(({ method }) => method !== 'delete')) {
      const fieldCount = Object.values(operation.fields).flatMap(Object.keys).length;
      const caller = fieldCount > 0 ? owner : await server.member();
      const id = takesId(operation) ? await liveId(operation, caller, ids) : randomUUID();
      for (const batch of variantsOf(operation, id).flatMap((inputs) => malformed(operation, inputs))) {
        const replies = await Promise.all(batch.map((inputs) => operation.call(caller, inputs)));
        const faults = batch.filter((_, index) => (replies[index] as Reply).status >= 500);
        expect.soft(faults, operation.name).toEqual([]);
      }
    }
    expect((await owner.patch('/me', { headline: 'x'.repeat(300_000) })).status).toBe(413);
  });

  it('logs nothing private, and stores no exact point', async () => {
    expect(server.logs.length).toBeGreaterThan(operations.length);
    expect(leaksIn(server.logs)).toEqual([]);
    expect(server.logs.join()).not.toMatch(/quillon|Sample text/i);
    expect((await readEveryRow(server.ctx)).filter((row) => mentions(row, [SECRETS.exactLat]))).toEqual([]);
  });
});

/** An id that the route finds, so that bad input reaches its handler. */
async function liveId(operation: Operation, caller: Client, ids: string[]): Promise<string> {
  for (const id of ids) if ((await operation.call(caller, operation.sample(id))).status !== 404) return id;
  return randomUUID();
}

const BAD_TEXTS = [`%_\\'"; (a:*&|!\0`, '-1', '91.5', '99999999999'];
const BAD_VALUES: Json[] = [
  ...BAD_TEXTS.slice(0, 1),
  '9999-99-99',
  -1,
  1.5,
  1e12,
  null,
  ['\0'],
  { lat: 91, lng: 0 },
];

/** A batch of calls for each field, in which only that field is wrong, and one of unreadable bodies. */
function malformed({ fields, method }: Operation, inputs: Inputs): Inputs[][] {
  const batches = (['path', 'query', 'body'] as const).flatMap((place) =>
    Object.keys(fields[place]).map((name) =>
      (place === 'body' ? BAD_VALUES : BAD_TEXTS).map((bad) => ({
        ...inputs,
        [place]: { ...inputs[place], [name]: bad },
      })),
    ),
  );
  const bodies = method === 'get' ? [] : ['{"cut', '[]', 'null', '{"__proto__":{}}'];
  return [...batches, bodies.map((body) => ({ ...inputs, body }))];
}

describe('a purge', () => {
  it('follows only foreign keys that have an index', async () => {
    const { rows } = await sql<{ name: string }>`
      select conname as name from pg_constraint
      where contype = 'f' and confdeltype in ('c', 'n') and connamespace = current_schema()::regnamespace
        and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`.execute(
      server.ctx.db,
    );
    expect(rows).toEqual([]);
  });

  it('leaves nothing of a member but her id, in any table or in the media folder', SLOW, async () => {
    const leaving = [
      owner,
      ...['ayesha', 'rafiq', 'nusrat', 'tanvir', 'emma'].map((name) =>
        server.actAs(community.member(name).id),
      ),
    ];
    const memberIds = leaving.map(({ id }) => id);
    for (const member of leaving) await ok(member.patch('/me', { displayName: 'Zyxa Quillon' }));
    const hers = (await readEveryRow(server.ctx)).filter(({ values }) =>
      memberIds.includes(values.owner_id ?? values.member_id ?? values.id),
    );
    const herIds: string[] = hers.map(({ values }) => values.id).filter((id) => typeof id === 'string');

    for (const member of leaving) await ok(member.post('/me/deletion'));
    server.clock.advance({ days: 7 });
    await server.sweep();

    const markers = [...herIds, ...Object.values(SECRETS), 'quillon', 'zyxa', 'vexmoor'];
    const left = (await readEveryRow(server.ctx)).filter((row) => mentions(row, markers));
    expect(left.filter(({ table }) => table !== 'deletions').map(({ table, text }) => table + text)).toEqual(
      [],
    );
    expect(left.map(({ values }) => Object.keys(values))).toEqual(
      leaving.map(() => ['member_id', 'requested_at', 'purged_at']),
    );
    expect(photoFiles.filter((file) => existsSync(file))).toEqual([]);
  });
});
