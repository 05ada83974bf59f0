import { describe, expect, it } from 'vitest';
import { allItems, ok } from '#testing/client';
import { serverForFile } from '#testing/suite';
import { canSee, createMember, setStanding } from '.';

const server = await serverForFile();

describe('my profile', () => {
  it('keeps the rest of the API closed until a name, country and city are saved', async () => {
    const member = server.actAs(await createMember(server.ctx));
    expect(await ok(member.get('/me'))).toMatchObject({
      onboarded: false,
      phoneVisible: false,
      contactEmailVisible: false,
    });
    expect((await member.get('/me/alerts')).body.error.code).toBe('onboardingNeeded');
    const saved = await ok(
      member.patch('/me', { displayName: '  Nila \u0000 Rahman ', country: 'bd', city: 'ঢাকা' }),
    );
    expect(saved).toMatchObject({ onboarded: true, displayName: 'Nila Rahman', country: 'BD' });
    expect((await member.get('/me/alerts')).status).toBe(200);
  });

  it('changes only the fields sent, and ignores those that are not hers to set', async () => {
    const member = await server.member({ headline: 'Nurse', profession: 'Nursing', phoneVisible: true });
    const saved = await ok(member.patch('/me', { profession: '', moderator: true, status: 'deleted' }));
    expect(saved).toMatchObject({
      headline: 'Nurse',
      profession: null,
      phoneVisible: true,
      moderator: false,
      status: 'active',
    });
  });

  it('stores phones in E.164 and points on the grid, and no point once location is off', async () => {
    const member = await server.member();
    const geo = { lat: 23.751234, lng: 90.391234 };
    expect(await ok(member.patch('/me', { contactPhone: '০১৮১২৩৪৫৬৭৮', geo }))).toMatchObject({
      contactPhone: '+8801812345678',
      geo: { lat: 23.76, lng: 90.4 },
    });
    expect((await ok(member.patch('/me', { locationEnabled: false }))).geo).toBeNull();
    expect((await ok(member.patch('/me', { geo }))).geo).toBeNull();
  });

  it('names each wrong field, in the language asked for', async () => {
    const member = await server.member();
    const { status, body } = await member.patch('/me', {
      displayName: 'A',
      geo: { lat: 91, lng: 0 },
      timeZone: 'Mars/Base',
    });
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({
      displayName: 'Use at least 2 characters.',
      'geo.lat': 'Enter 90 or less.',
      timeZone: 'Choose a time zone, such as Asia/Dhaka.',
    });
    const bengali = await member.patch(
      '/me',
      { contactPhone: '123' },
      { 'accept-language': 'bn-BD,en;q=0.8' },
    );
    expect(bengali.body.error.fields.contactPhone).toContain('ফোন');
  });
});

describe('education and work', () => {
  it('adds, changes and deletes entries, and only her own', async () => {
    const [member, stranger] = [await server.member(), await server.member()];
    const entry = await ok(member.post('/me/education', { institute: 'BUET', batchYear: '২০১৫' }));
    expect(entry).toMatchObject({ batchYear: 2015, onProfile: true, descriptionOnProfile: false });
    expect((await stranger.patch(`/me/education/${entry.id}`, { degree: 'PhD' })).status).toBe(404);
    expect((await stranger.delete(`/me/education/${entry.id}`)).status).toBe(404);
    expect(await ok(member.patch(`/me/education/${entry.id}`, { degree: 'BSc' }))).toEqual({
      ...entry,
      degree: 'BSc',
    });
    await ok(member.delete(`/me/education/${entry.id}`));
    expect((await ok(member.get('/me'))).education).toEqual([]);
  });

  it('checks years against the clock and against the saved entry', async () => {
    server.clock.set('2027-06-01T00:00:00Z');
    const member = await server.member();
    expect((await member.post('/me/education', { institute: 'DU', batchYear: 2033 })).status).toBe(201);
    expect(
      (await member.post('/me/education', { institute: 'DU', batchYear: 2034 })).body.error.fields,
    ).toHaveProperty('batchYear');
    const job = await ok(member.post('/me/work', { company: 'Mill', role: 'Clerk', fromYear: 2020 }));
    expect((await member.patch(`/me/work/${job.id}`, { toYear: 2019 })).body.error.fields).toHaveProperty(
      'toYear',
    );
  });

  it('creates once for each idempotency key, and refuses the key with other contents', async () => {
    const member = await server.member();
    const send = (role) =>
      member.post('/me/work', { company: 'Mill', role }, { 'idempotency-key': 'draft-1' });
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => ok(send('Clerk'))));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect((await send('Manager')).body.error.code).toBe('alreadySaved');
    expect((await ok(member.get('/me'))).work).toHaveLength(1);
  });
});

describe('who can see a member', () => {
  it('hides two members from each other while either blocks the other', async () => {
    const [one, other] = [await server.member(), await server.member()];
    const sight = async () => [
      await canSee(server.ctx, one.id, other.id),
      await canSee(server.ctx, other.id, one.id),
    ];
    await ok(one.put(`/me/blocks/${other.id}`));
    expect(await sight()).toEqual([false, false]);
    expect((await allItems(one, '/me/blocks')).map(({ id }) => id)).toEqual([other.id]);
    expect(await allItems(other, '/me/blocks')).toEqual([]);
    await ok(one.delete(`/me/blocks/${other.id}`));
    expect(await sight()).toEqual([true, true]);
  });

  it('leaves a hidden member visible to herself alone', async () => {
    const [member, stranger] = [await server.member(), await server.member()];
    await setStanding(server.ctx, member.id, { hidden: true });
    expect(await canSee(server.ctx, stranger.id, member.id)).toBe(false);
    expect(await canSee(server.ctx, member.id, member.id)).toBe(true);
  });
});

it('describes its routes in the OpenAPI document', async () => {
  const { paths } = await ok(server.signedOut.get('/openapi.json'));
  const { properties } = paths['/api/me/education'].post.requestBody.content['application/json'].schema;
  expect(properties.institute).toMatchObject({ type: 'string', maxLength: 120 });
  expect((await server.signedOut.get('/me')).status).toBe(401);
  expect((await server.signedOut.get('/nothing')).body.error.code).toBe('notFound');
});
