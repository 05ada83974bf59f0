import { expect, it } from 'vitest';
import { BLOOD_GROUPS, bloodGroupParam, donorGroupsFor, parseBloodGroup } from '.';

it('matches exactly the 27 compatible pairs', () => {
  expect(
    Object.fromEntries(BLOOD_GROUPS.map((patient) => [patient, donorGroupsFor(patient).join(' ')])),
  ).toEqual({
    'O-': 'O-',
    'O+': 'O+ O-',
    'A-': 'A- O-',
    'A+': 'A+ A- O+ O-',
    'B-': 'B- O-',
    'B+': 'B+ B- O+ O-',
    'AB-': 'A- B- AB- O-',
    'AB+': 'A+ A- B+ B- AB+ AB- O+ O-',
  });
});

it.each(['O−', 'O–', 'o-', 'O-ve', 'O negative', 'O (-)', 'ও নেগেটিভ'])(
  'reads %s as O negative',
  (written) => {
    expect(parseBloodGroup(written)).toBe('O-');
  },
);

it('reads a hyphen before "positive" as punctuation, and never guesses a missing sign', () => {
  expect(['O-positive', 'AB', 'C+', ''].map(parseBloodGroup)).toEqual(['O+', null, null, null]);
});

it('reads the space left by an unescaped plus in a URL', () =>
  expect(bloodGroupParam.parse('AB ')).toBe('AB+'));
