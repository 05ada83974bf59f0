import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { useLanguage } from '@/config/i18n';
import { type Language, LANGUAGES } from '@/config/languages';
import { toast } from '@/platform/toast';
import { useAppearance } from '@/theme/useAppearance';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({
  value: value as Language,
  label: name,
}));

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation('trust');
  const { appearance, setAppearance } = useAppearance();
  const { language, setLanguage } = useLanguage();
  const chooseLanguage = (chosen: Language): void =>
    void setLanguage(chosen).catch(() => toast.retry(() => chooseLanguage(chosen)));
  return (
    <Section title={t('settings.display')}>
      <Segments
        label={t('settings.theme')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
      <Segments
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />
    </Section>
  );
}
