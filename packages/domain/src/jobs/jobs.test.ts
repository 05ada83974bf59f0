import { describe, expect, it } from 'vitest';
import { skillPhrase, skillPhrasesIn, titlePhrase, titlePhrasesIn } from '.';

describe("a job's text", () => {
  const names = (description: string, skill: string): boolean =>
    skillPhrasesIn({ title: 'Help wanted', description }).has(skillPhrase(skill));

  it.each([
    ['JS, Postgres and C++', 'JavaScript'],
    ['JS, Postgres and C++', 'postgresql'],
    ['We run on Amazon Web Services.', 'AWS'],
    ['ASP.NET and nodejs', '.NET'],
    ['Services in Go', 'golang'],
    ['Knows CI/CD well', 'ci/cd'],
    ['需要机器学习经验', '机器学习'],
    ['ডেটা এন্ট্রি জানতে হবে', 'Data entry'],
  ])('"%s" names %s', (description, skill) => {
    expect(names(description, skill)).toBe(true);
  });

  it.each([
    ['JS, Postgres and C++', 'C'],
    ['Node.js and Objective-C', 'JavaScript'],
    ['Node.js and Objective-C', 'C'],
    ['You go the extra mile', 'Go'],
    ['Net salary is paid monthly', '.NET'],
    ['Our office is in Block C, Banani', 'C'],
    ['You will excel under pressure', 'Excel'],
    ['Fill 500 ml bottles', 'Machine learning'],
    ['Wound dressing and elder care', 'Wound care'],
    ['Anything', '🙂'],
  ])('"%s" does not name %s', (description, skill) => {
    expect(names(description, skill)).toBe(false);
  });
});

describe("a job's title", () => {
  it('fits a wanted title whose words it has, in any order', () => {
    const fitted = titlePhrasesIn('Senior Engineer, Software');
    expect(fitted).toContain(titlePhrase('software engineer'));
    expect(fitted).not.toContain(titlePhrase('Civil engineer'));
  });
});
