import { expect, it } from 'vitest';
import { createMember } from '#modules/members';
import { ok } from '#testing/client';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const newcomer = server.actAs(await createMember(server.ctx));
const cities = (country: string, q: string): string =>
  `/places/cities?${new URLSearchParams({ country, q })}`;

it('suggests cities to a member who has not finished onboarding, and never a point', async () => {
  expect(await ok(newcomer.get(cities('bd', 'বগু')))).toEqual({
    items: ['বগুড়া'],
  });
});

it('needs a sign-in', async () => {
  expect((await server.signedOut.get(cities('BD', 'dha'))).status).toBe(401);
});

it('refuses an unknown country and an overlong text', async () => {
  expect((await newcomer.get(cities('constructor', 'a'))).body.error.fields).toHaveProperty('country');
  expect((await newcomer.get(cities('BD', 'a'.repeat(81)))).body.error.fields).toHaveProperty('q');
});

it('finds nothing for odd text, or in a country without towns', async () => {
  expect(await ok(newcomer.get(cities('BD', "zz%'\0(")))).toEqual({ items: [] });
  expect(await ok(newcomer.get(cities('BV', 'a')))).toEqual({ items: [] });
});
