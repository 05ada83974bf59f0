import type { CitySuggestionQuery, CitySuggestions } from '@community/domain/places';
import { api } from './client';

export const fetchCitySuggestions = (
  params: CitySuggestionQuery,
  signal: AbortSignal,
): Promise<CitySuggestions> => api.get('/places/cities', { params, signal });
