import { findCountries } from '@community/domain/places';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShellProps } from '@/components/form/FieldShell';
import { Select } from '@/components/form/Select';
import type { Option } from '@/components/ui/Chip';
import { useLanguage } from '@/config/i18n';

interface Props extends ShellProps {
  value: string | null | undefined;
  onChange(country: string | null): void;
}

const countryOptions = (typed: string, language: string): Option<string>[] =>
  findCountries(typed, language).map(({ code, name }) => ({ value: code, label: name }));

/** A country's ISO code, chosen by its name in any of the app's languages. */
export function CountrySelect({ label, ...props }: Props): ReactNode {
  const { t } = useTranslation('map');
  const { language } = useLanguage();
  const options = useMemo(() => countryOptions('', language), [language]);
  return (
    <Select
      {...props}
      label={label ?? t('country')}
      icon="globe-outline"
      placeholder={t('chooseCountry')}
      options={options}
      search={(typed) => countryOptions(typed, language)}
    />
  );
}
