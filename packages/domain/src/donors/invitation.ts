import { z } from 'zod';
import { cityName, countryCode, optional } from '../core';
import { educationInput } from '../members';

const invitationInput = z.object({
  country: countryCode,
  city: cityName,
  institute: optional(educationInput.shape.institute),
});
export type Invitation = Partial<z.output<typeof invitationInput>>;

/** The path that opens registration with a drive's place filled in. It names no member. */
export function invitationPath(invitation: Invitation): string {
  const query = Object.entries(invitation).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return `/donor/register?${query.join('&')}`;
}

/** What a link's query fills in. A part that is missing or damaged is left out. */
export function readInvitation(query: Record<string, unknown>): Invitation {
  const { country, city, institute } = invitationInput.shape;
  return {
    country: country.safeParse(query.country).data,
    city: city.safeParse(query.city).data,
    institute: institute.safeParse(query.institute).data,
  };
}
