import { z } from 'zod';
import { countryCode, text } from '../core';

export const citySuggestionQuery = z.object({ country: countryCode, q: text(80, 0).optional() });
export type CitySuggestionQuery = z.output<typeof citySuggestionQuery>;

/** `name` is in the script that was typed; `alsoKnownAs` is the other of the two names, where they differ. */
const citySuggestion = z.object({ name: z.string(), alsoKnownAs: z.string().nullable() });
export type CitySuggestion = z.output<typeof citySuggestion>;

export const citySuggestions = z.object({ items: z.array(citySuggestion) });
export type CitySuggestions = z.output<typeof citySuggestions>;
