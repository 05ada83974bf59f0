import { describe, expect, it } from 'vitest';
import { requestDeletion } from '#modules/deletion';
import { allItems, ok } from '#testing/client';
import type { TestMember } from '#testing/server';
import { serverForFile } from '#testing/suite';
import { shareProfile } from '.';

const server = await serverForFile();
const employer = await server.member();
const BASICS = { categories: ['software'], types: ['fullTime'], experienceYears: 2, skills: [] };

async function seeker(fields = {}, profile = {}): Promise<TestMember> {
  const member = await server.member(profile);
  await ok(member.put('/me/seeker', { ...BASICS, visible: true, ...fields }));
  return member;
}
const find = async (query: string, viewer = employer): Promise<string[]> =>
  (await allItems(viewer, `/search?type=seekers&${query}`)).map(({ id }) => id);
const statusOf = async ({ id }: TestMember, viewer = employer): Promise<number> =>
  (await viewer.get(`/seekers/${id}`)).status;

describe('a seeker profile', () => {
  it('starts hidden, and keeps what a change leaves out', async () => {
    const member = await seeker({ visible: undefined, skills: ['JS', 'javascript', 'Go'] });
    const levels = [
      { name: 'JavaScript', level: 'expert' },
      { name: 'Rust', level: 'beginner' },
    ];
    await ok(member.patch('/me/seeker', { summary: 'Builds things', skillLevels: levels }));
    expect(await ok(member.get('/me/seeker'))).toMatchObject({
      visible: false,
      summary: 'Builds things',
      skills: ['JS', 'Go'],
      skillLevels: [{ name: 'JS', level: 'expert' }],
    });
  });

  it('names the field at fault and saves nothing', async () => {
    const member = await server.member();
    const faults = [
      { experienceYears: -1 },
      { experienceYears: 1.5 },
      { types: undefined },
      { availableFrom: '', availability: 'fromDate' },
    ];
    for (const fault of faults) {
      const { status, body } = await member.put('/me/seeker', { ...BASICS, ...fault });
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(fault).slice(0, 1)]);
    }
    expect((await member.get('/me/seeker')).status).toBe(404);
  });

  it('is not brought back by a stale change', async () => {
    const member = await seeker();
    await ok(member.delete('/me/seeker'));
    expect((await member.patch('/me/seeker', { visible: true })).status).toBe(404);
    expect(await statusOf(member)).toBe(404);
  });

  it('shows her what employers get, with the salary only when she shows it', async () => {
    const salary = { amount: 876543, currency: 'BDT', period: 'month' };
    const member = await seeker({ salary }, { contactPhone: '01712345678' });
    const shown = await ok(employer.get(`/seekers/${member.id}`));
    expect(JSON.stringify(shown)).not.toMatch(/876543|1712345678/);
    expect(await ok(member.get(`/seekers/${member.id}`))).toEqual(shown);
    await ok(member.patch('/me/seeker', { salaryVisible: true }));
    expect(await ok(employer.get(`/seekers/${member.id}`))).toMatchObject({ salary, hasPhone: false });
  });
});

describe('a hidden seeker', () => {
  it('gives the same answers as a member with no profile', async () => {
    const [hidden, plain] = [await seeker({ skills: ['Falconry'] }), await server.member()];
    expect(await find('skill=falconry')).toEqual([hidden.id]);
    await ok(hidden.patch('/me/seeker', { visible: false }));
    const [first, second] = [
      await employer.get(`/seekers/${hidden.id}`),
      await employer.get(`/seekers/${plain.id}`),
    ];
    expect([first.status, first.body]).toEqual([404, second.body]);
    expect([await find('skill=falconry'), await find('q=falconry')]).toEqual([[], []]);
  });

  it('opens to one poster, until she takes it back or blocks him', async () => {
    const [hidden, poster] = [await seeker({ visible: false, skills: ['Origami'] }), await server.member()];
    await shareProfile(server.ctx, hidden.id, poster.id);
    expect([await statusOf(hidden, poster), await statusOf(hidden)]).toEqual([200, 404]);
    expect(await find('skill=origami', poster)).toEqual([]);
    expect(await allItems(hidden, '/me/seeker/shares')).toMatchObject([{ id: poster.id }]);
    await ok(hidden.delete(`/me/seeker/shares/${poster.id}`));
    expect(await statusOf(hidden, poster)).toBe(404);

    await shareProfile(server.ctx, hidden.id, poster.id);
    await ok(hidden.patch('/me/seeker', { visible: true }));
    await ok(hidden.put(`/me/blocks/${poster.id}`));
    expect([await statusOf(hidden, poster), await find('skill=origami', poster)]).toEqual([404, []]);
    expect(await allItems(hidden, '/me/seeker/shares')).toEqual([]);
  });

  it('is no longer shared with a poster who asks for deletion', async () => {
    const [hidden, poster] = [await seeker({ visible: false }), await server.member()];
    await shareProfile(server.ctx, hidden.id, poster.id);
    await requestDeletion(server.ctx, poster.id);
    expect(await allItems(hidden, '/me/seeker/shares')).toEqual([]);
  });
});

describe('candidate search', () => {
  it('keeps C, C++, C#, Java and JavaScript apart, and knows JS', async () => {
    const ids: Record<string, string> = {};
    for (const skill of ['C', 'C++', 'C#', 'Java', 'JavaScript'])
      ids[skill] = (await seeker({ skills: [skill] }, { city: 'Sylhet' })).id;
    for (const [skill, id] of Object.entries({ ...ids, JS: ids.JavaScript }))
      for (const filter of ['skill', 'q'])
        expect(await find(`city=Sylhet&${filter}=${encodeURIComponent(skill)}`), skill).toEqual([id]);
  });

  it('needs every filter to hold', async () => {
    const { id } = await seeker({
      categories: ['health'],
      experienceYears: 3,
      skills: ['Triage', 'Nursing'],
      remote: true,
      availability: 'afterNotice',
      cities: [{ country: 'BD', city: 'Chittagong' }],
      languages: [{ name: 'Bangla' }],
    });
    const holding = [
      'skill=nursing',
      'jobCategory=health',
      'jobType=remote',
      'experience=3',
      'experience=0',
      'city=Chattogram',
      'city=ঢাকা',
      'availability=afterNotice',
      'language=bn',
      'q=nurs',
    ];
    const failing = [
      'skill=Go',
      'jobCategory=legal',
      'jobType=contract',
      'experience=4',
      'city=Khulna',
      'country=IN',
      'availability=now',
      'q=pilot',
      'institute=--',
    ];
    for (const filter of holding) expect(await find(`skill=triage&${filter}`), filter).toEqual([id]);
    for (const filter of failing) expect(await find(`skill=triage&${filter}`), filter).toEqual([]);
  });

  it('counts a seeker as available now once her first day has come', async () => {
    const from = (availableFrom: string): Promise<TestMember> =>
      seeker({ skills: ['Glazing'], availability: 'fromDate', availableFrom });
    const [ready, later] = [await from('2020-01-01'), await from('2099-01-01')];
    expect(await find('skill=glazing&availability=now')).toEqual([ready.id]);
    expect(await find('skill=glazing&availability=fromDate')).toEqual([later.id]);
  });

  it('takes quotes, backslashes and text that grows when folded', async () => {
    const odd = ["it's \\ a & (b)", 'ﷺ'.repeat(80)];
    const { id } = await seeker({ skills: odd, titles: odd });
    for (const skill of odd) expect(await find(`skill=${encodeURIComponent(skill)}`)).toEqual([id]);
    expect(await find('q=--&jobCategory=software')).toEqual([]);
  });

  it('follows her entries, and matches institute and batch in the same one', async () => {
    const member = await seeker();
    await ok(member.post('/me/education', { institute: 'Dhaka College', batchYear: 2012 }));
    await ok(member.post('/me/education', { institute: 'University of Rajshahi', batchYear: 2016 }));
    expect(await find('institute=rajshahi university&batchYear=2016')).toEqual([member.id]);
    expect(await find('institute=Dhaka College&batchYear=2016')).toEqual([]);
    expect(await find('institute=Dhaka University')).toEqual([]);
    expect(await find('institute=The College of Dhaka')).toEqual([member.id]);
    expect(await find('institute=DC&batchYear=2012')).toEqual([member.id]);
    expect(await find('institute=DC&batchYear=2016')).toEqual([]);
  });

  it('pages without gaps, newest or nearest first', async () => {
    const ids: string[] = [];
    for (let step = 0; step < 22; step += 1)
      ids.push((await seeker({ skills: ['Weaving'] }, { geo: { lat: 10 + step * 0.02, lng: 20 } })).id);
    expect((await find('skill=weaving')).sort()).toEqual([...ids].sort());
    expect(await find('lat=10&lng=20&radiusKm=100')).toEqual(ids);
    expect(await find('lat=10&lng=20&radiusKm=5')).toEqual(ids.slice(0, 3));
  });
});
