import { z } from 'zod';
import { countryCode, text } from '../core';

export const citySuggestionQuery = z.object({ country: countryCode, q: text(80, 0).optional() });

export const citySuggestions = z.object({ items: z.array(z.string()) });
export type CitySuggestions = z.output<typeof citySuggestions>;
