import { expect, it } from 'vitest';
import { createAccount } from '#modules/accounts';
import { ok } from '#testing/client';
import { serverForFile } from '#testing/suite';
import { memberOperations } from './member-operations';
import { nameOf } from './operation';

const server = await serverForFile();
const admin = async (command: string, member: string): Promise<string | undefined> =>
  memberOperations.find((operation) => nameOf(operation) === command)?.run(server.ctx, member);

it('acts on a member named by username or id', async () => {
  const id = await createAccount(server.ctx, 'emma', 'three green boats');
  const me = (): ReturnType<typeof server.signedOut.get> => server.actAs(id).get('/me');

  await admin('add-moderator', ' Emma');
  expect((await ok(me())).moderator).toBe(true);
  await admin('remove-moderator', id);
  await admin('suspend', id);
  expect((await me()).status).toBe(401);
  await admin('reinstate', 'emma');
  expect((await ok(me())).moderator).toBe(false);

  const link = (await admin('reset-link', 'emma'))?.split(' ').at(-1) ?? '';
  expect(await (await fetch(link)).text()).toContain('New password');
  await admin('delete-member', 'emma');
  expect((await fetch(link)).status).toBe(400);
  await expect(admin('suspend', id)).rejects.toThrow('No member');
});
