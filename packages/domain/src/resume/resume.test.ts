import { validate } from '@jsonresume/schema';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { OwnProfile } from '../members';
import { BLANK_SEEKER, seekerChanges, type OwnSeeker } from '../seekers';
import {
  cvHtml,
  cvText,
  layOutCv,
  planImport,
  Reading,
  writeResume,
  type Cv,
  type ImportPlan,
  type ResumeDocument,
} from '.';
import { readDate } from './dates';

const NO_ENTRIES = { work: [], education: [] };
const plan = (document: unknown, seeker: OwnSeeker | null = null): ImportPlan =>
  planImport(document, NO_ENTRIES, seeker, new Reading((key) => key, { year: 2026, month: 6 }));

describe('dates in a resume', () => {
  it.each([
    '2011-03',
    '2011-3',
    '2011-03-01T00:00:00Z',
    '2011/03',
    '03/2011',
    'March 2011',
    'mar. 2011',
    '1st March 2011',
    'March 1, 2011',
    '25/03/2011',
    '03/25/2011',
    '20110301',
    'মার্চ ২০১১',
    '2011年3月',
  ])('reads %s as March 2011', (written) => expect(readDate(written)).toEqual({ year: 2011, month: 3 }));

  it.each(['2006', 2006, 'Summer 2006'])('invents no month for %s', (written) =>
    expect(readDate(written)).toEqual({ year: 2006, month: null }),
  );

  it.each([null, undefined, '', ' Present ', 'current'])('reads the end %j as ongoing', (endDate) =>
    expect(plan({ work: [{ name: 'A', startDate: '2020', endDate }] }).work).toMatchObject([
      { toYear: null },
    ]),
  );

  it.each(['2020-13', '2021-02-30', '2019-2020', 'soon', '03/11'])(
    'skips only the entry dated %s',
    (endDate) => {
      const { work, report } = plan({ work: [{ name: 'A', endDate }, { name: 'B' }] });
      expect(work).toMatchObject([{ company: 'B' }]);
      expect(report.skipped).toEqual([{ path: 'work[0].endDate', reason: 'resumes.badDate' }]);
    },
  );

  it('keeps only the year, and says so, when day and month could be swapped', () => {
    const { work, report } = plan({ work: [{ name: 'A', startDate: '03/04/2011' }] });
    expect(work).toMatchObject([{ fromYear: 2011, fromMonth: null }]);
    expect(report.skipped).toMatchObject([{ reason: 'resumes.ambiguousDate' }]);
  });
});

describe('planning an import', () => {
  it('reads the old keys, and a location written as text', () => {
    const { work, changes } = plan({
      basics: { website: 'https://me.example', location: 'Dhaka, Bangladesh' },
      work: [{ company: 'Padma', position: 'Clerk' }],
    });
    expect(work).toMatchObject([{ company: 'Padma', role: 'Clerk', onProfile: false }]);
    expect(changes.links).toMatchObject([{ url: 'https://me.example' }]);
  });

  it('keeps what she has, and knows a skill by its alias', () => {
    const seeker = { ...BLANK_SEEKER, userId: '', summary: 'Mine', skills: ['JavaScript', 'C'] };
    const { changes, report } = plan({ basics: { summary: 'Theirs' }, skills: ['js', 'C++', 'C#'] }, seeker);
    expect(changes.skills).toEqual(['JavaScript', 'C', 'C++', 'C#']);
    expect(changes).not.toHaveProperty('summary');
    expect(report).toMatchObject({ alreadyThere: 1, skipped: [{ path: 'basics.summary' }] });
  });

  it('keeps two spells at one employer, and counts overlapping years once', () => {
    const spell = (startDate: string, endDate: string): object => ({ name: 'A', startDate, endDate });
    const { work, changes } = plan({ work: [spell('2020-01', '2021-12'), spell('2020-07', '2021-12')] });
    expect(work).toHaveLength(2);
    expect(changes.experienceYears).toBe(2);
  });

  it('fills a list to its limit and cuts a long text, naming both', () => {
    const jobs = Array.from({ length: 61 }, (_, at) => ({
      name: `Firm ${at}`,
      summary: at ? '' : 'x'.repeat(5000),
    }));
    const { work, report } = plan({ work: jobs });
    expect(work).toHaveLength(60);
    expect(report.skipped).toEqual([
      { path: 'work[0]', reason: 'resumes.shortened' },
      { path: 'work[60]', reason: 'resumes.listFull' },
    ]);
  });

  it('makes a plan that the profile accepts from any JSON, and adds nothing the second time', () => {
    const key = fc.constantFrom(
      'name',
      'language',
      'url',
      'startDate',
      'date',
      'keywords',
      'level',
      'summary',
    );
    const item = fc.oneof(fc.dictionary(key, fc.oneof(fc.string(), fc.jsonValue())), fc.jsonValue());
    const section = fc.constantFrom(
      'basics',
      'work',
      'education',
      'skills',
      'languages',
      'projects',
      'awards',
    );
    fc.assert(
      fc.property(fc.dictionary(section, fc.oneof(item, fc.array(item))), (document) => {
        const { changes } = plan(document);
        expect(seekerChanges.safeParse(changes).error).toBeUndefined();
        const saved = { ...BLANK_SEEKER, ...changes, userId: '' } as OwnSeeker;
        const again = plan(document, saved).report.added;
        expect(again.filter(({ section }) => section !== 'work' && section !== 'education')).toEqual([]);
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

it('exports valid JSON Resume, even where an address is only text', () => {
  const { work, education, changes } = plan({
    basics: { url: 'my blog', profiles: ['https://me.example/a?b=1'] },
    work: [{ position: 'Tutor', startDate: 'March 2011', highlights: ['Taught maths'] }],
    education: [{ institution: 'BUET', endDate: 2010 }],
    projects: [{ name: 'Rota', url: 'https://উদাহরণ.example' }],
    certificates: [{ name: 'First aid', date: '2018', url: 'javascript:alert(1)' }],
  });
  const profile = { displayName: 'Nila', city: 'Dhaka', country: 'BD', work, education } as OwnProfile;
  const exported = JSON.parse(
    JSON.stringify(writeResume(profile, { ...BLANK_SEEKER, ...changes } as OwnSeeker)),
  );
  expect(validate(exported, (errors: unknown) => errors)).toBeNull();
  expect(exported.work).toEqual([{ position: 'Tutor', startDate: '2011-03', highlights: ['Taught maths'] }]);
});

describe('the CV', () => {
  function cvOf(name: string, endDate?: string): Cv {
    const resume: ResumeDocument = {
      $schema: '',
      basics: { name, location: { city: 'Dhaka', countryCode: 'BD' }, profiles: [{ username: name }] },
      work: [{ name, position: 'Clerk', startDate: '2020', endDate, summary: name, highlights: [name] }],
      education: [{ institution: 'BUET', endDate: '2022' }],
      skills: [{ name, level: 'expert' }],
      languages: [],
      projects: [],
      certificates: [],
      meta: { jobPreferences: {} },
    };
    const same = (text: string): string => text;
    return layOutCv(resume, {
      language: 'en',
      heading: same,
      date: same,
      level: same,
      country: same,
      present: 'Now',
    });
  }

  it.each(['Иван Петров', '李明', 'শ্রাবন্তী', 'محمد عبد الله'])(
    'keeps %s whole, in its own direction',
    (name) => {
      expect(cvHtml(cvOf(name))).toContain(`<bdi>${name}</bdi></h1>`);
      expect(cvText(cvOf(name))).toContain(`WORK\nClerk\n${name} | 2020 – Now\n${name}\n• ${name}`);
    },
  );

  it('runs from the right when it is written in Arabic, and keeps C++ in order there', () => {
    const html = cvHtml(cvOf('مهندس برمجيات لغة C++'));
    expect([html.includes('lang="en" dir="rtl"'), html.includes('C++\u200E')]).toEqual([true, true]);
    expect(cvHtml({ ...cvOf('Nila'), name: 'محمد عبد الله' })).toContain('lang="en" dir="ltr"');
  });

  it('keeps markup as text', () => {
    expect(cvHtml(cvOf('</title><img src=x onerror="a">'))).not.toMatch(/<img|onerror="/);
  });

  it('leads with education for a graduate, and has no empty section', () => {
    const headings = (cv: Cv): string[] => cv.sections.map(({ heading }) => heading);
    expect(headings(cvOf('A', '2021'))).toEqual(['education', 'work', 'skills']);
    expect(headings(cvOf('A'))).toEqual(['work', 'education', 'skills']);
  });
});
