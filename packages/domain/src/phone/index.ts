import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { cleanFigures } from '../core';
import type { MessageKey } from '../messages';

/** The number in E.164, read as it would be dialled in the member's country; null if no phone can have it. */
export function parsePhone(typed: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const figures = cleanFigures(typed).replace(/^tel:/i, '').replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(figures, { defaultCountry, extract: false });
  return phone?.isValid() ? phone.number : null;
}

/** For a record's `Problems`. An empty field has none. */
export function phoneProblem(typed: string | null | undefined, country: string): MessageKey | null {
  return typed && !parsePhone(typed, country) ? 'common.phone' : null;
}

/** A stored number, spaced for reading. */
export function formatPhone(stored: string): string {
  return parsePhoneNumberFromString(stored)?.formatInternational() ?? stored;
}
