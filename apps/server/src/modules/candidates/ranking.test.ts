import { addDays, HOUR_MS, todayIn } from '@community/domain/core';
import { JOB_TYPES } from '@community/domain/job-kinds';
import { fitterFor, skillPhrasesIn, type Fit, type JobToFit, type SeekerToFit } from '@community/domain/jobs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allItems, ok, type Json } from '#testing/client';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();

const SKILLS = [
  'JS',
  'C',
  'C++',
  'React Native',
  'Postgres',
  'Wound care',
  'Triage',
  'Health',
  "Tailor's cut",
];
const TITLES = ['Nurse', 'Software Engineer', 'Senior Engineer, Software', 'Engineer', 'Tailor'];
const CATEGORIES = ['software', 'health', 'legal'];
const CITIES = ['Dhaka', 'Khulna', 'Sylhet'];
const few = <Item>(items: readonly Item[], maxLength: number): fc.Arbitrary<Item[]> =>
  fc.shuffledSubarray([...items], { maxLength });

const anyJob = fc.record({
  title: fc.constantFrom(...TITLES),
  description: few([...SKILLS, 'Wound', 'elder care'], 7).map((skills) => `Needs ${skills.join(', ')}.`),
  category: fc.constantFrom(...CATEGORIES),
  type: fc.constantFrom(...JOB_TYPES),
  remote: fc.constantFrom(false, false, true),
  city: fc.constantFrom(...CITIES),
  minExperience: fc.nat(8),
  salaryMin: fc.constantFrom(null, 10_000),
  salaryMax: fc.constantFrom(null, 20_000, 400_000),
  salaryPeriod: fc.constantFrom('month', 'year'),
});
const anySeeker = fc.record({
  categories: few(CATEGORIES, 2),
  types: few(JOB_TYPES, 2),
  titles: few(TITLES, 2),
  skills: few([...SKILLS, '🙂'], 8),
  experienceYears: fc.nat(8),
  remote: fc.boolean(),
  cities: few(CITIES, 1).map((cities) => cities.map((city) => ({ country: 'BD', city }))),
  salary: fc.constantFrom(null, { amount: 25_000, currency: 'BDT', period: 'month' }),
});
const sample = <Item>(items: fc.Arbitrary<Item>, numRuns: number): Item[] =>
  fc.sample(items, { seed: 5, numRuns, unbiased: true });

const poster = await server.member();
const common = {
  company: 'Triage Works',
  applyContact: 'jobs@example.org',
  expiresAt: addDays(todayIn('Asia/Dhaka', server.clock.now()), 30),
};
const jobs: (JobToFit & Json)[] = [];
for (const draft of sample(anyJob, 60)) {
  server.clock.advance({ ms: 1000 });
  const job = await ok(poster.post('/jobs', { ...common, ...draft }));
  jobs.unshift({ ...job, cityKey: job.city, phrases: skillPhrasesIn(draft) } as JobToFit);
}
const seekers: (SeekerToFit & { id: string })[] = [];
for (const draft of sample(anySeeker, 40)) {
  server.clock.advance({ ms: 1000 });
  const { id, ...member } = await server.member({ city: 'Khulna' });
  const seeker = await ok(member.put('/me/seeker', { ...draft, visible: true }));
  const cityKeys = ['Khulna', ...draft.cities.map(({ city }) => city)];
  seekers.unshift({ ...(seeker as SeekerToFit), id, cityKeys });
}

/** Keeps the matches, best first. The sort is stable, and its input has the newest first. */
function byBruteForce(all: { id: string; fit: Fit }[]): { id: string; fit: Fit }[] {
  return all
    .filter(({ fit }) => fit.reasons.some((reason) => ['title', 'skills', 'category'].includes(reason)))
    .sort((one, other) => other.fit.score - one.fit.score);
}

describe('the rankings', () => {
  it('give a seeker every job that matches, the best first however old', async () => {
    for (const seeker of seekers.slice(0, 16)) {
      const expected = byBruteForce(jobs.map((job) => ({ id: job.id, fit: fitterFor(seeker)(job) })));
      const member = server.actAs(seeker.id);
      expect(await allItems(member, '/me/job-matches')).toMatchObject(expected);
      expect((await ok(member.get('/me/job-matches?page=2'))).items).toMatchObject(expected.slice(20, 40));
    }
  });

  it('leave out what has closed, hidden or been blocked, and follow an edit at once', async () => {
    const [owner, member] = [await server.member(), await server.member()];
    const draft = { ...common, ...sample(anyJob, 1)[0], category: 'design', description: 'Knows batik.' };
    const { id } = await ok(owner.post('/jobs', draft));
    const found = async (): Promise<boolean[]> => [
      (await allItems(member, '/me/job-matches')).some((job) => job.id === id),
      (await allItems(owner, `/jobs/${id}/candidates`)).some((seeker) => seeker.id === member.id),
    ];
    await ok(
      member.put('/me/seeker', {
        categories: [],
        types: [],
        experienceYears: 0,
        skills: ['Figma'],
        visible: true,
      }),
    );
    expect(await found()).toEqual([false, false]);
    await ok(owner.patch(`/jobs/${id}`, { description: 'Knows Figma.' }));
    expect(await found()).toEqual([true, true]);
    await ok(member.put(`/me/blocks/${owner.id}`));
    expect(await found()).toEqual([false, false]);
    await ok(member.delete(`/me/blocks/${owner.id}`));
    await ok(member.patch('/me/seeker', { visible: false }));
    expect(await found()).toEqual([true, false]);
    await ok(owner.patch(`/jobs/${id}`, { status: 'closed' }));
    expect(await found()).toEqual([false, false]);
  });

  it('give a poster every seeker who matches, the best first and without regard to salary', async () => {
    for (const job of jobs.slice(0, 16)) {
      const all = seekers.map((seeker) => ({
        id: seeker.id,
        fit: fitterFor({ ...seeker, salary: null })(job),
      }));
      expect(await allItems(poster, `/jobs/${job.id}/candidates`)).toMatchObject(byBruteForce(all));
    }
  });

  it('are read afresh after an hour, which brings in a change that was never announced', async () => {
    const member = await server.member();
    await ok(member.put('/me/seeker', { categories: ['design'], types: [], experienceYears: 0, skills: [] }));
    const { id } = await ok(poster.post('/jobs', { ...common, ...sample(anyJob, 1)[0], category: 'design' }));
    const found = async (): Promise<boolean> =>
      (await allItems(member, '/me/job-matches')).some((job) => job.id === id);
    await ok(poster.patch(`/jobs/${id}`, { status: 'closed' }));
    expect(await found()).toBe(false);
    await server.ctx.db.updateTable('jobs').set({ status: 'open' }).where('id', '=', id).execute();
    expect(await found()).toBe(false);
    server.clock.advance({ ms: 2 * HOUR_MS });
    await expect.poll(found, { timeout: 10_000 }).toBe(true);
  });
});
