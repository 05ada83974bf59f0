import { readdirSync, readFileSync } from 'node:fs';
import { validate } from '@jsonresume/schema';
import { expect, it } from 'vitest';
import type { OwnProfile } from '../members';
import { BLANK_SEEKER, type OwnSeeker } from '../seekers';
import { isResume, planImport, Reading, writeResume, type ImportPlan } from '.';

const FOLDER = '../shared/outside/jsonresume';
const valid = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.json') && !file.includes('invalid'),
);
const load = (file: string): Record<string, unknown[]> =>
  JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8'));
const reading = (): Reading => new Reading((key) => key, { year: 2026, month: 6 });
const firstImport = (document: unknown): ImportPlan =>
  planImport(document, { work: [], education: [] }, null, reading());

it.each(valid)('imports every entry of %s, and exports valid JSON Resume that adds nothing', (file) => {
  const document = load(file);
  expect(isResume(document)).toBe(true);
  const { work, education, changes, report } = firstImport(document);
  expect([work.length, education.length]).toEqual([
    document.work?.length ?? 0,
    document.education?.length ?? 0,
  ]);
  expect(report.skipped.filter(({ reason }) => !/noPlace|publicField/.test(reason))).toEqual([]);

  const profile = { displayName: 'Nila', city: 'Dhaka', country: 'BD', work, education } as OwnProfile;
  const seeker = { ...BLANK_SEEKER, ...changes } as OwnSeeker;
  const exported = JSON.parse(JSON.stringify(writeResume(profile, seeker)));
  expect(validate(exported, (errors: unknown) => errors)).toBeNull();
  expect(planImport(exported, profile, seeker, reading()).report.added).toEqual([]);
});

it('lists the thirteenth month as skipped', () => {
  expect(firstImport(load('conformance/invalid-date-month-13.json')).report.skipped).toEqual([
    { path: 'work[0].startDate', reason: 'resumes.badDate' },
  ]);
});
