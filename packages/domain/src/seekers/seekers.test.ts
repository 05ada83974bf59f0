import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BLANK_SEEKER, completenessOf, distinctSkills, findSkills, skillKey, type OwnSeeker } from '.';

describe('skills', () => {
  it.each([
    ['JS', 'JavaScript'],
    ['postgres', 'PostgreSQL'],
    ['NodeJS', 'Node.js'],
    ['Ｃ＃', 'c sharp'],
    ['front-end', 'Front end'],
  ])('takes %s for %s', (one, other) => {
    expect(skillKey(one)).toBe(skillKey(other));
  });

  it('keeps near names apart', () => {
    const skills = ['C', 'C++', 'C#', 'Java', 'JavaScript', '.NET', 'Net', 'Web 2.0', 'Web 20'];
    expect(distinctSkills(skills)).toEqual(skills);
  });

  it('suggests the exact match first', () => {
    expect([findSkills('js')[0], findSkills('c')[0], findSkills('java')]).toEqual([
      'JavaScript',
      'C',
      ['Java', 'JavaScript'],
    ]);
  });

  it('loses no skill when it drops repeats', () => {
    const property = fc.property(fc.array(fc.string({ unit: 'grapheme', maxLength: 3 })), (skills) => {
      expect(distinctSkills([...skills, ...skills]).map(skillKey)).toEqual([
        ...new Set(skills.map(skillKey)),
      ]);
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('completeness', () => {
  const none = { education: [], work: [] };
  const started: OwnSeeker = {
    ...BLANK_SEEKER,
    userId: '',
    categories: ['health'],
    types: ['fullTime'],
    skills: ['a', 'b', 'c'],
    titles: ['Nurse'],
  };

  it('starts at nothing, with the kind of job', () => {
    expect(completenessOf({ ...BLANK_SEEKER, userId: '' }, none)).toEqual({ percent: 0, next: 'wanted' });
  });

  it('asks a graduate for a project, and others for a past job', () => {
    expect(completenessOf(started, none)).toEqual({ percent: 50, next: 'projects' });
    expect(completenessOf({ ...started, experienceYears: 4 }, none)).toEqual({ percent: 50, next: 'work' });
    expect(completenessOf({ ...started, projects: [{ name: 'Thesis' }] }, none)).toEqual({
      percent: 65,
      next: 'education',
    });
  });
});
