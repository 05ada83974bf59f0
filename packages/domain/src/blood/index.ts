import { z } from 'zod';
import { cleanFigures } from '../core';
import { rule } from '../messages';

export const BLOOD_GROUPS = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'] as const;
export type BloodGroup = (typeof BLOOD_GROUPS)[number];

const antigensOf = (group: BloodGroup): string[] => group.match(/[AB+]/g) ?? [];

/** Red cells can go to a patient who has every antigen that they carry. */
export function canGive(donor: BloodGroup, patient: BloodGroup): boolean {
  return antigensOf(donor).every((antigen) => patient.includes(antigen));
}

export function donorGroupsFor(patient: BloodGroup): BloodGroup[] {
  return BLOOD_GROUPS.filter((donor) => canGive(donor, patient));
}

export function patientGroupsFor(donor: BloodGroup): BloodGroup[] {
  return BLOOD_GROUPS.filter((patient) => canGive(donor, patient));
}

/** The group as it is shown, with a true minus. */
export function bloodGroupLabel(group: BloodGroup): string {
  return group.replace('-', '\u2212');
}

const BENGALI_LETTERS: Partial<Record<string, string>> = { এবি: 'AB', এ: 'A', বি: 'B', ও: 'O' };
const SPELLING =
  /^(AB|A|B|O|0|এবি|এ|বি|ও)(?:RH)?(?:(\+(?:VE)?|POS(?:ITIVE)?|পজি?ে?টিভ)|-(?:VE)?|NEG(?:ATIVE)?|নেগেটিভ)$/;

/** Reads a group as people write it: `O−`, `o-ve`, `B (+)`, `O negative`. */
export function parseBloodGroup(written: string): BloodGroup | null {
  const compact = cleanFigures(written)
    .toUpperCase()
    .replace(/[ ()]|-(?=POS|NEG)/g, '');
  const [, letters, positive] = SPELLING.exec(compact) ?? [];
  if (!letters) return null;
  return `${BENGALI_LETTERS[letters] ?? letters.replace('0', 'O')}${positive ? '+' : '-'}` as BloodGroup;
}

/** A group in a reply. */
export const bloodGroup = z.enum(BLOOD_GROUPS, { error: rule('common.bloodGroup') });

/** A group in a form or a body, in any spelling. */
export const bloodGroupInput = z.preprocess(
  (value: string) => (typeof value === 'string' ? parseBloodGroup(value) : value),
  bloodGroup,
);

/** A group in a query string, where an unescaped `+` arrives as a space. */
export const bloodGroupParam = z.preprocess(
  (value: string) =>
    typeof value === 'string' ? (parseBloodGroup(value) ?? parseBloodGroup(value.replace(' ', '+'))) : value,
  bloodGroup,
);
