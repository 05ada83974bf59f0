import { citySuggestionQuery, citySuggestions } from '@community/domain/places';
import type { Api } from '#platform/http/api';
import { suggestCities } from './suggestions';

export function routes(api: Api): void {
  api.get(
    '/places/cities',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Names of cities that start with the typed text, in any script, biggest first',
        querystring: citySuggestionQuery,
        response: { 200: citySuggestions },
      },
    },
    async ({ query }) => ({ items: suggestCities(query.country, query.q ?? '') }),
  );
}
