import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '@community/domain/core';
import type { Context } from '#platform/context';
import { createClient, ok, type Client } from './client';
import type { SignedIn } from './installation';

export interface Writers {
  /** The ids of the records that the server has said it saved. */
  acknowledged: string[];
  /** Every status seen, with 0 for no answer. */
  statuses: Set<number>;
  /** Resolves once this many more have been acknowledged. */
  progress(count: number): Promise<void>;
  stop(): Promise<void>;
}

const PARALLEL = 6;

export const clientOf = (url: string, { token }: Pick<SignedIn, 'token'>): Client =>
  createClient(url, async () => token);

/** Adds work entries until stopped. Each is a transaction over two tables, so half a save would show. */
export function startWriting(url: string, members: SignedIn[], pauseMs = 0): Writers {
  const [acknowledged, statuses] = [[] as string[], new Set<number>()];
  let [writing, turn] = [true, Math.floor(Math.random() * members.length)];

  async function write(): Promise<void> {
    while (writing) {
      const client = clientOf(url, members[turn++ % members.length] as SignedIn);
      const reply = await client
        .post('/me/work', { company: 'Shapla Software', role: 'Tester' }, { 'idempotency-key': randomUUID() })
        .catch(() => ({ status: 0, body: null }));
      statuses.add(reply.status);
      if (reply.status === 201) acknowledged.push(reply.body.id);
      await pause(reply.status === 201 ? pauseMs : 50);
    }
  }

  const all = Promise.all(Array.from({ length: PARALLEL }, write));
  return {
    acknowledged,
    statuses,
    async progress(count) {
      const goal = acknowledged.length + count;
      while (writing && acknowledged.length < goal) await pause(1);
    },
    async stop() {
      writing = false;
      await all;
    },
  };
}

/** Of the writers' saves: those acknowledged but gone, and those found in only one of their two tables. */
export async function auditWrites(
  { db }: Context,
  acknowledged: string[],
): Promise<{ lost: string[]; partial: string[] }> {
  const entries = new Set((await db.selectFrom('work').select('id').execute()).map(({ id }) => id));
  const keys = new Set(
    (await db.selectFrom('idempotencyKeys').select('recordId').execute()).map(({ recordId }) => recordId),
  );
  return {
    lost: acknowledged.filter((id) => !entries.has(id)),
    partial: [...entries, ...keys].filter((id) => entries.has(id) !== keys.has(id)),
  };
}

/** Posts an O+ request in Dhaka. */
export function postRequest(client: Client): ReturnType<Client['post']> {
  const neededBy = new Date(Date.now() + 2 * DAY_MS).toISOString().slice(0, 10);
  const request = {
    bloodGroup: 'O+',
    units: 1,
    place: 'City Hospital',
    city: 'Dhaka',
    contactPhone: '01412345678',
  };
  return client.post('/requests', { ...request, neededBy });
}

export async function becomeDonor(client: Client): Promise<void> {
  await ok(client.put('/me/donor', { bloodGroup: 'O-', city: 'Dhaka', consent: true }));
}
