import { randomUUID } from 'node:crypto';
import { addDays, todayIn } from '@community/domain/core';
import { describe, expect, it } from 'vitest';
import { allItems, ok, type Client, type Json } from '#testing/client';
import type { TestMember } from '#testing/server';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();

const inDays = (days: number): string => addDays(todayIn('Asia/Dhaka', server.clock.now()), days);
const newWord = (): string => `w${randomUUID().slice(0, 8)}`;
const ids = async (member: Client, path: string): Promise<string[]> =>
  (await allItems(member, path)).map(({ id }) => id);
const draft = (changes: Json = {}): Json => ({
  title: 'Backend developer',
  company: 'Padma Soft',
  category: 'software',
  type: 'fullTime',
  minExperience: 2,
  city: 'Dhaka',
  description: 'Build our services.',
  applyContact: 'jobs@example.org',
  expiresAt: inDays(30),
  ...changes,
});
const post = (poster: Client, changes?: Json): Promise<Json> => ok(poster.post('/jobs', draft(changes)));

async function seekerIn(city: string, changes: Json = {}): Promise<TestMember> {
  const member = await server.member({ city });
  await ok(
    member.put('/me/seeker', {
      categories: ['software'],
      types: ['fullTime'],
      experienceYears: 1,
      skills: [],
      ...changes,
    }),
  );
  return member;
}

describe('a job', () => {
  it('is refused with the broken rule beside its field', async () => {
    const poster = await server.member();
    const faults = async (changes: Json): Promise<string[]> =>
      Object.keys((await poster.post('/jobs', draft(changes))).body.error.fields);
    expect(await faults({ salaryMin: 50_000, salaryMax: 40_000 })).toEqual(['salaryMax']);
    expect(await faults({ salaryMin: 'a lot' })).toEqual(['salaryMin']);
    expect(await faults({ city: '' })).toEqual(['city']);
    expect(await faults({ expiresAt: inDays(91) })).toEqual(['expiresAt']);
    expect(await faults({ expiresAt: inDays(-1) })).toEqual(['expiresAt']);
    expect(
      await post(poster, { salaryMin: '৫০,০০০', salaryMax: 50_000, expiresAt: inDays(90) }),
    ).toMatchObject({ salaryMin: 50_000, currency: 'BDT', salaryPeriod: 'month', status: 'open' });
  });

  it('is found by type, remoteness, city and the most experience asked', async () => {
    const [poster, company] = [await server.member(), newWord()];
    const remote = await post(poster, {
      company,
      type: 'contract',
      remote: true,
      city: null,
      minExperience: 0,
    });
    const local = await post(poster, { company, city: 'ঢাকা', minExperience: 3 });
    const find = (filters: string): Promise<string[]> =>
      ids(poster, `/search?type=jobs&q=${company}&${filters}`);
    expect(await find('jobType=contract')).toEqual([remote.id]);
    expect(await find('jobType=remote')).toEqual([remote.id]);
    expect(await find('experience=0')).toEqual([remote.id]);
    expect(await find('experience=3')).toHaveLength(2);
    expect(await find('city=Dhaka')).toEqual([local.id]);
    expect(await find('jobCategory=health')).toEqual([]);
  });

  it('is edited by its poster alone, and checked as a whole', async () => {
    const [poster, stranger] = [await server.member(), await server.member()];
    const { id } = await post(poster, { salaryMin: 500, type: 'remote', city: null });
    expect((await stranger.patch(`/jobs/${id}`, { title: 'Mine' })).status).toBe(403);
    expect((await poster.patch(`/jobs/${id}`, { salaryMax: 400 })).status).toBe(400);
    expect((await poster.patch(`/jobs/${id}`, { type: 'fullTime' })).body.error.fields).toHaveProperty(
      'city',
    );
    await ok(poster.patch(`/jobs/${id}`, { status: 'closed' }));
    expect(await ok(poster.patch(`/jobs/${id}`, { title: 'Lead' }))).toMatchObject({
      title: 'Lead',
      salaryMin: 500,
      status: 'closed',
    });
    expect(await ids(stranger, '/jobs')).not.toContain(id);
    expect(await ids(poster, '/jobs?mine=true')).toEqual([id]);
  });
});

describe('an interest', () => {
  it('names nobody until she shares, and the share can be taken back', async () => {
    const [poster, other, seeker] = [await server.member(), await server.member(), await seekerIn('Dhaka')];
    const { id } = await post(poster);
    const access = async (reader: Client): Promise<number> =>
      (await reader.get(`/seekers/${seeker.id}`)).status;
    await ok(seeker.post(`/jobs/${id}/interest`));
    expect((await ok(poster.get(`/jobs/${id}/interest`))).count).toBe(1);
    expect([await access(poster), await ids(poster, '/me/alerts')]).toEqual([404, []]);

    await ok(seeker.post(`/jobs/${id}/interest`, { shareProfile: true }));
    expect([await access(poster), await access(other)]).toEqual([200, 404]);
    expect(await ids(poster, `/jobs/${id}/candidates?view=shared`)).toEqual([seeker.id]);
    expect((await other.get(`/jobs/${id}/candidates?view=shared`)).status).toBe(403);
    expect(await allItems(poster, '/me/alerts')).toMatchObject([{ kind: 'job:interest' }]);

    await ok(poster.patch(`/jobs/${id}`, { status: 'closed' }));
    await ok(seeker.delete(`/jobs/${id}/interest/share`));
    expect([await access(poster), await ids(poster, `/jobs/${id}/candidates?view=shared`)]).toEqual([
      404,
      [],
    ]);
    expect(await ids(poster, '/me/alerts')).toEqual([]);
    expect(await allItems(seeker, '/me/interests')).toMatchObject([{ id, status: 'closed', shared: false }]);
    expect((await seeker.post(`/jobs/${id}/interest`)).body.error.code).toBe('notOpen');
  });

  it('is counted whether or not the poster blocks her, so that he cannot tell who it is', async () => {
    const [poster, seeker] = [await server.member(), await seekerIn('Dhaka')];
    const { id } = await post(poster);
    await ok(seeker.post(`/jobs/${id}/interest`));
    await ok(poster.put(`/me/blocks/${seeker.id}`));
    expect((await ok(poster.get(`/jobs/${id}/interest`))).count).toBe(1);
  });

  it('ends her share when she takes it back from one job while he deletes the other', async () => {
    const [poster, seeker] = [await server.member(), await seekerIn('Dhaka')];
    for (let round = 0; round < 5; round += 1) {
      const [first, second] = [await post(poster), await post(poster)];
      for (const { id } of [first, second])
        await ok(seeker.post(`/jobs/${id}/interest`, { shareProfile: true }));
      await Promise.all([
        ok(seeker.delete(`/jobs/${first.id}/interest/share`)),
        ok(poster.delete(`/jobs/${second.id}`)),
      ]);
      expect((await poster.get(`/seekers/${seeker.id}`)).status).toBe(404);
    }
  });

  it('keeps a share to the job that it was made for, and ends it with that job', async () => {
    const [poster, seeker] = [await server.member(), await seekerIn('Dhaka')];
    const [first, second] = [await post(poster), await post(poster)];
    await ok(seeker.post(`/jobs/${first.id}/interest`, { shareProfile: true }));
    await ok(seeker.delete(`/me/seeker/shares/${poster.id}`));
    expect(await ids(poster, '/me/alerts')).toEqual([]);
    await ok(seeker.post(`/jobs/${second.id}/interest`, { shareProfile: true }));
    expect(await ids(poster, `/jobs/${first.id}/candidates?view=shared`)).toEqual([]);
    await ok(poster.delete(`/jobs/${second.id}`));
    expect((await poster.get(`/seekers/${seeker.id}`)).status).toBe(404);
  });
});

describe('matching', () => {
  it('ranks jobs by fit, with reasons and shortfalls, and pages without repeats', async () => {
    const [poster, city] = [await server.member(), newWord()];
    const seeker = await seekerIn(city, { categories: ['legal'], skills: ['JavaScript', 'C'] });
    const best = await post(poster, { city, category: 'legal', description: 'JS and C++.' });
    await post(poster, { city, category: 'health' });
    for (let count = 0; count < 22; count += 1) await post(poster, { category: 'legal' });
    const jobs = await allItems(seeker, '/me/job-matches');
    expect([jobs.length, new Set(jobs.map(({ id }) => id)).size]).toEqual([23, 23]);
    expect(jobs[0]).toMatchObject({
      id: best.id,
      fit: {
        reasons: ['skills', 'city', 'category', 'type'],
        skills: ['JavaScript'],
        shortfalls: ['experience'],
        yearsAsked: 2,
        yearsHeld: 1,
      },
    });
    expect(jobs[1]?.fit.shortfalls).toContain('city');
    expect(await ids(poster, '/me/job-matches')).toEqual([]);
  });

  it('shows a poster only visible seekers who are looking, and nothing of their salary', async () => {
    const [poster, city, categories] = [await server.member(), newWord(), ['transport']];
    const salary = { amount: 90_000, currency: 'BDT', period: 'month' };
    const skilled = await seekerIn(city, { categories, visible: true, skills: ['First aid'], salary });
    const plain = await seekerIn(city, { categories, visible: true });
    await seekerIn(city, { categories, skills: ['First aid'] });
    await seekerIn(city, { categories, visible: true, availability: 'notLooking' });
    const { id } = await post(poster, {
      city,
      category: 'transport',
      description: 'Knows first aid.',
      salaryMax: 20_000,
    });
    const found = await allItems(poster, `/jobs/${id}/candidates`);
    expect(found.map((candidate) => candidate.id)).toEqual([skilled.id, plain.id]);
    expect(JSON.stringify(found)).not.toMatch(/salary/);
    expect((await allItems(skilled, '/me/job-matches'))[0]?.fit.shortfalls).toContain('salary');
  });
});

describe('an invitation', () => {
  it('reaches a visible seeker once for each job, up to a daily limit', async () => {
    const poster = await server.member();
    const [seeker, hidden] = [await seekerIn('Dhaka', { visible: true }), await seekerIn('Dhaka')];
    const send = async (jobId: string, userId = seeker.id): Promise<number> =>
      (await poster.post(`/jobs/${jobId}/invites`, { userId })).status;
    const { id } = await post(poster);
    expect([await send(id), await send(id), await send(id, hidden.id)]).toEqual([201, 201, 404]);
    expect(await allItems(seeker, '/me/alerts')).toMatchObject([{ kind: 'job:invite', targetId: id }]);
    for (let sent = 1; sent < 30; sent += 1) expect(await send((await post(poster)).id)).toBe(201);
    expect(await send((await post(poster)).id)).toBe(429);
  });
});

describe('expiry', () => {
  it('shows before any sweep, and a later day counts from the posting', async () => {
    const poster = await server.member();
    const { id } = await post(poster, { expiresAt: inDays(0) });
    server.clock.advance({ days: 1 });
    const later = server.actAs(poster.id);
    expect((await ok(later.get(`/jobs/${id}`))).status).toBe('expired');
    expect(await ids(later, '/jobs')).not.toContain(id);
    await server.sweep();
    expect((await later.patch(`/jobs/${id}`, { status: 'open' })).status).toBe(400);
    expect((await later.patch(`/jobs/${id}`, { expiresAt: inDays(90) })).status).toBe(400);
    expect((await ok(later.patch(`/jobs/${id}`, { expiresAt: inDays(89) }))).status).toBe('open');
  });
});

it('finds the words that begin with a known skill, unless they mean something else', async () => {
  const [poster, company] = [await server.member(), newWord()];
  const titles = ['Graphic Designer', 'Salesman', 'রান্নার কাজ', 'JavaScript developer'];
  for (const title of titles) await post(poster, { title, company });
  const titlesFor = async (q: string): Promise<string[]> =>
    (await allItems(poster, `/search?type=jobs&q=${encodeURIComponent(q)}`))
      .filter((job) => job.company === company)
      .map(({ title }) => title);

  for (const [at, q] of ['graphic design', 'sales', 'রান্না', 'JS'].entries())
    expect(await titlesFor(q)).toEqual([titles[at]]);
  expect(await titlesFor('JS developer')).toEqual([titles[3]]);
  for (const q of ['Java', 'Java developer']) expect(await titlesFor(q)).toEqual([]);
});
