import { filterApplies } from '@community/domain/search';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FilterFormSheet } from '@/components/form/FilterFormSheet';
import { SelectField } from '@/components/form/SelectField';
import { SuggestField } from '@/components/form/SuggestField';
import { TextField } from '@/components/form/TextField';
import { CityField } from '@/components/places/CityField';
import { CountryField } from '@/components/places/CountryField';
import { Button } from '@/components/ui/Button';
import { useFilterForm } from '@/hooks/finder/useFilterForm';
import { suggestionsFor } from '@/hooks/profile/suggestions';
import { FILTER_NAMES, NAMED_PLACE, sheetFilters, type FilterName } from '@/hooks/search/filters';
import type { Search } from '@/hooks/search/useSearch';
import { useLocationAccess } from '@/hooks/session/useLocationAccess';
import { choicesOf } from './choices';

type Props = Pick<Search, 'type' | 'filters' | 'change'> & { onClose: () => void };

export function FilterSheet({ type, filters, change, onClose }: Props): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const typed = FILTER_NAMES.map((name) => [name, String(filters[name] ?? '')]);
  const form = useFilterForm(sheetFilters, {
    ...Object.fromEntries(typed),
    radiusKm: filters.radiusKm ?? null,
  });
  const nearMe = useWatch({ control: form.control, name: 'radiusKm' }) != null;
  const replaced = nearMe ? NAMED_PLACE : [];
  const shown = FILTER_NAMES.filter((name) => filterApplies(name, type) && !replaced.includes(name));
  return (
    <FilterFormSheet
      form={form}
      title={t('common:filters')}
      applyLabel={t('apply')}
      onApply={(values) => change(nearMe ? { ...values, city: null, country: null } : values)}
      onClose={onClose}
    >
      {shown.map((name) =>
        name === 'radiusKm' ? <NearMe key={name} /> : <FilterField key={name} name={name} />,
      )}
    </FilterFormSheet>
  );
}

/** Radii with the location permission, an offer before it is asked for, and nothing once it is refused. */
function NearMe(): ReactNode {
  const { t } = useTranslation('search');
  const { status, ask } = useLocationAccess();
  if (status === 'undetermined')
    return (
      <Button small variant="tinted" icon="navigate-outline" label={t('allow')} onPress={() => void ask()} />
    );
  if (status !== 'granted') return null;
  return (
    <ChoiceField optional name="radiusKm" label={t('filter.radiusKm')} options={choicesOf('radiusKm')} />
  );
}

function FilterField({ name }: { name: FilterName }): ReactNode {
  const { t } = useTranslation('search');
  const field = { name, label: t(`filter.${name}`) };
  switch (name) {
    case 'city':
      return <CityField {...field} />;
    case 'country':
      return <CountryField {...field} hint={t('countryHint')} />;
    case 'profession':
      return <SuggestField {...field} icon="briefcase-outline" suggest={suggestionsFor(name)} />;
    case 'institute':
      return <SuggestField {...field} icon="school-outline" suggest={suggestionsFor(name)} />;
    case 'batchYear':
    case 'experience':
      return <TextField {...field} keypad="number" />;
    case 'bloodGroup':
    case 'jobType':
      return <ChoiceField {...field} optional options={choicesOf(name)} />;
    default:
      return <SelectField {...field} optional options={choicesOf(name)} />;
  }
}
