import { describe, expect, it } from 'vitest';
import { ok, type Client, type Json } from '#testing/client';
import { serverForFile } from '#testing/suite';

const server = await serverForFile();
const IMPORT = '/me/seeker/import';

const RESUME = {
  basics: {
    name: 'Someone Else',
    label: 'Ward nurse',
    phone: '+8801712345678',
    summary: 'Eight years on surgical wards.',
    location: { address: '12 Lake Road', city: 'Khulna' },
    profiles: [{ network: 'Blog', url: 'javascript:alert(1)' }],
  },
  work: [
    {
      name: 'Padma Clinic',
      position: 'Nurse',
      startDate: 'March 2011',
      endDate: '2019-06',
      highlights: ['Led nights'],
    },
    { company: 'Meghna Care', startDate: '2006', endDate: '2008' },
  ],
  education: [{ institution: 'Khulna Nursing College', studyType: 'BSc', endDate: '2005', score: '3.8' }],
  skills: [{ name: 'Patient care', level: 'Master', keywords: ['Phlebotomy'] }],
  languages: [{ language: 'Bengali', fluency: 'Native speaker' }],
  projects: [{ name: 'Ward rota', url: 'rota.example', highlights: ['Used daily'] }],
  certificates: [{ name: 'Life support', issuer: 'Red Crescent', date: '2018-02-01' }],
};

const stateOf = async (member: Client): Promise<Json[]> => [
  await ok(member.get('/me')),
  (await member.get('/me/seeker')).body,
];

describe('importing a resume', () => {
  it('previews exactly what it then adds, and saves nothing until asked', async () => {
    const member = await server.member();
    const before = await stateOf(member);
    const preview = await ok(member.post(`${IMPORT}?preview=true`, RESUME));
    expect(await stateOf(member)).toEqual(before);
    expect(await ok(member.post(IMPORT, RESUME))).toEqual({ ...preview, preview: false });
    expect(await ok(member.get('/me/seeker'))).toMatchObject({
      visible: false,
      categories: [],
      experienceYears: 10,
      skills: ['Patient care', 'Phlebotomy'],
      titles: ['Ward nurse'],
    });
  });

  it('changes no public field or switch, and shows a stranger nothing', async () => {
    const [member, stranger] = await Promise.all([server.member(), server.member()]);
    const before = await ok(member.get('/me'));
    await ok(
      member.post(IMPORT, { ...RESUME, meta: { jobPreferences: { visible: true, salaryVisible: true } } }),
    );
    const after = await ok(member.get('/me'));
    expect({ ...after, work: [], education: [] }).toEqual(before);
    expect([...after.work, ...after.education].map((entry) => entry.onProfile)).toEqual([
      false,
      false,
      false,
    ]);
    expect((await stranger.get(`/seekers/${member.id}`)).status).toBe(404);
    expect(JSON.stringify((await stranger.get(`/users/${member.id}`)).body)).not.toMatch(
      /Padma|Lake|8801712/,
    );
  });

  it('adds nothing twice when the same file arrives twice at once', async () => {
    const member = await server.member();
    await Promise.all([ok(member.post(IMPORT, RESUME)), ok(member.post(IMPORT, RESUME))]);
    expect((await ok(member.get('/me'))).work).toHaveLength(2);
  });

  it('reads a file with a byte-order mark and CRLF like a clean one', async () => {
    const member = await server.member();
    const saved = `\uFEFF${JSON.stringify(RESUME, null, 2).replaceAll('\n', '\r\n')}`;
    const preview = (body: unknown): Promise<Json> => ok(member.post(`${IMPORT}?preview=true`, body));
    expect(await preview(saved)).toEqual(await preview(RESUME));
  });

  it.each([
    ['a PDF', '%PDF-1.7', 400, 'not a JSON Resume'],
    ['other JSON', { name: 'a-package', version: '1.0.0' }, 400, 'not a JSON Resume'],
    ['an empty file', '', 400, 'not a JSON Resume'],
    ['a file over 1 MB', { ...RESUME, padding: 'x'.repeat(1024 * 1024) }, 413, 'over 1 MB'],
  ])('refuses %s and changes nothing', async (_, body, status, message) => {
    const member = await server.member();
    const reply = await member.post(IMPORT, body);
    expect(reply.status).toBe(status);
    expect(reply.body.error.message).toContain(message);
    expect((await member.get('/me/seeker/resume')).status).toBe(404);
  });

  it('takes a file just under 1 MB', async () => {
    const member = await server.member();
    const report = await ok(member.post(IMPORT, { ...RESUME, padding: 'x'.repeat(1_000_000) }));
    expect(report.skipped).toContainEqual({ path: 'padding', reason: 'The profile has no place for this.' });
  });
});

describe('exporting a resume', () => {
  it('gives a file that leaves her profile the same when imported, twice', async () => {
    const member = await server.member({
      headline: 'Calm under pressure',
      contactEmail: 'nurse@example.org',
    });
    await ok(member.post(IMPORT, RESUME));
    const before = await stateOf(member);
    for (let round = 0; round < 2; round += 1) {
      const exported = await ok(member.get('/me/seeker/resume'));
      expect((await ok(member.post(IMPORT, exported))).added).toEqual([]);
    }
    expect(await stateOf(member)).toEqual(before);
  });

  it('carries the profile to a new account, hidden and without a private salary', async () => {
    const [member, again] = await Promise.all([server.member(), server.member()]);
    await ok(member.post(IMPORT, RESUME));
    const salary = { amount: 45_000, currency: 'BDT', period: 'month' };
    const seeker = await ok(member.patch('/me/seeker', { visible: true, remote: true, salary }));
    const exported = await ok(member.get('/me/seeker/resume'));
    await ok(again.post(IMPORT, exported));
    expect(await ok(again.get('/me/seeker'))).toEqual({
      ...seeker,
      userId: again.id,
      visible: false,
      salary: null,
    });
    const { work, education } = await ok(again.get('/me/seeker/resume'));
    expect({ work, education }).toEqual({ work: exported.work, education: exported.education });
  });
});
