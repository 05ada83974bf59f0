import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { TwoToneTitle } from '@/components/ui/TwoToneTitle';
import { useLanguage } from '@/config/i18n';
import { type Language, LANGUAGES } from '@/config/languages';
import { toast } from '@/platform/toast';
import { makeStyles } from '@/theme/makeStyles';

const CODES = Object.keys(LANGUAGES) as Language[];

/** The app's name, and a way to the next language for someone who cannot read this one. */
export function Masthead(): ReactNode {
  const { t } = useTranslation('session');
  const { language, setLanguage } = useLanguage();
  const next = CODES[CODES.indexOf(language) + 1] ?? 'en';
  const change = (): void => void setLanguage(next).catch(() => toast.retry(change, t('errors.unreachable')));
  return (
    <Row spread wrap style={useStyles().bar}>
      <TwoToneTitle variant="heading">{t('appName')}</TwoToneTitle>
      <Button small variant="secondary" icon="language" label={LANGUAGES[next].name} onPress={change} />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.gutter, paddingTop: space.card },
}));
