import type { SuggestedField } from '@community/domain/people';
import { suggestNames } from '@/api/people';
import type { Suggest } from '@/hooks/form/useSuggestions';

/** Suggests institutes or professions from what members show on their profiles. */
export function suggestionsFor(field: SuggestedField): Suggest {
  return { key: field, find: (typed) => suggestNames(field, typed) };
}
