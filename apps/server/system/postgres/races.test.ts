// Each race is played in the order that could go wrong: one change is made but not yet committed,
// while another call runs or waits for it.
import { sql } from 'kysely';
import { afterAll, expect, it, vi } from 'vitest';
import { listDonors } from '#modules/finder';
import type { Context } from '#platform/context';
import { runSweeps } from '#platform/sweeps';
import { allItems, ok, type Client } from '#testing/client';
import { newInstallation, type SignedIn } from '#testing/installation';
import { startPostgres } from '#testing/postgres';
import { becomeDonor, clientOf, postRequest } from '#testing/writers';
import { block } from '../../src/modules/members/blocks';
import { respond } from '../../src/modules/requests/offers';
import { changeRequest } from '../../src/modules/requests/posting';

const postgres = await startPostgres();
const site = await newInstallation(postgres.url);
afterAll(() => site.remove().then(postgres.stop));
const server = await site.serve();

type Member = SignedIn & Client;

async function scene(): Promise<{ owner: Member; donor: Member; id: string }> {
  const members = await site.signUp(2);
  const [owner, donor] = members.map((one) => ({ ...one, ...clientOf(server.url, one) })) as [Member, Member];
  // She joins later and so has no alert, whose row would make the two wait for each other by chance.
  const { id } = await ok(postRequest(owner));
  await becomeDonor(donor);
  return { owner, donor, id };
}

const callerOf = ({ id }: Member) => ({ viewer: { id }, ip: '127.0.0.1' });

/** Commits `first` only when `second` has ended or is waiting for a lock. */
function race<Result>(
  first: (tx: Context) => Promise<unknown>,
  second: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  return site.open(async (ctx) => {
    const waits = sql`select from pg_locks where not granted`;
    const { result } = await ctx.transaction(async (tx) => {
      await first(tx);
      let ended = false;
      const result = second(ctx).finally(() => (ended = true));
      await vi.waitUntil(async () => ended || (await waits.execute(ctx.db)).rows.length > 0, 30_000);
      return { result };
    });
    return result;
  });
}

it('ends an offer that is made while the owner blocks the donor', async () => {
  const { owner, donor, id } = await scene();
  await race(
    (tx) => respond(tx, callerOf(donor), id, {}),
    () => ok(owner.put(`/me/blocks/${donor.id}`)),
  );
  expect(await ok(owner.get(`/requests/${id}`))).toMatchObject({ offerCount: 0 });
});

it('refuses an offer, without the phone, that arrives while she is being blocked', async () => {
  const { owner, donor, id } = await scene();
  const reply = await race(
    (tx) => block(tx, callerOf(owner), donor.id),
    () => donor.post(`/requests/${id}/respond`, {}),
  );
  expect(reply.status).toBe(404);
  expect(await ok(owner.get(`/requests/${id}`))).toMatchObject({ offerCount: 0 });
});

it('sends no notice of a withdrawal for a request that was closing', async () => {
  const { owner, donor, id } = await scene();
  await ok(donor.post(`/requests/${id}/respond`, {}));
  await race(
    (tx) => changeRequest(tx, callerOf(owner), id, { status: 'fulfilled' }),
    () => ok(donor.delete('/me/donor')),
  );
  expect((await allItems(owner, '/me/alerts')).map(({ kind }) => kind)).toEqual(['request:response']);
});

it('keeps an empty grid cell that a donor is moving into', async () => {
  const { owner, donor } = await scene();
  const geo = { lat: 10, lng: 10 };
  await ok(donor.patch('/me/donor', { geo }));
  await ok(donor.patch('/me/donor', { geo: null }));
  await race(async (tx) => {
    await tx.db.updateTable('donors').set({ geo }).where('memberId', '=', donor.id).execute();
    await listDonors(tx, [donor.id]);
  }, runSweeps);
  expect(await allItems(owner, '/search?type=donors&lat=10&lng=10')).toMatchObject([{ id: donor.id }]);
});
