import type { CitySuggestions } from '@community/domain/places';
import { api } from './client';

export const fetchCityNames = async (country: string, q: string): Promise<string[]> =>
  (await api.get<CitySuggestions>('/places/cities', { params: { country, q } })).items;
