import { countryName } from '@community/domain/places';
import type { CvWording } from '@community/domain/resume';
import { useTranslation } from 'react-i18next';
import { dateText } from '@/config/format';

export function useCvWording(): CvWording {
  const { t, i18n } = useTranslation('resume');
  return {
    language: i18n.language,
    heading: (section) => t(`section.${section}`),
    date: dateText,
    present: t('present'),
    level: (level) => t(`level.${level}`),
    country: (code) => countryName(code, i18n.language),
  };
}
