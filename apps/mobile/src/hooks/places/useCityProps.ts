import { useTranslation } from 'react-i18next';
import { fetchCityNames } from '@/api/places';
import type { Suggest } from '@/hooks/form/useSuggestions';
import { useMe } from '@/hooks/session/useMe';

interface CityProps {
  label: string;
  placeholder: string;
  icon: 'business-outline';
  autoCapitalize: 'words';
  suggest: Suggest;
}

/** What makes a text input a city input. It suggests within the given country, or else the member's. */
export function useCityProps(chosenCountry?: string | null): CityProps {
  const { t } = useTranslation('map');
  const me = useMe();
  const country = chosenCountry || me.country;
  return {
    label: t('city'),
    placeholder: t('cityPlaceholder'),
    icon: 'business-outline',
    autoCapitalize: 'words',
    suggest: { key: ['cities', country], find: (text) => (country ? fetchCityNames(country, text) : []) },
  };
}
