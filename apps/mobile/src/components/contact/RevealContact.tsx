import type { CallHours } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { callHoursText } from '@/components/donor/wording';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useReveal } from '@/hooks/donor/useReveal';
import { copyText } from '@/platform/clipboard';
import { openLink } from '@/platform/open-link';

interface Props {
  memberId: string;
  name: string;
  /** Which of the two she has made visible. With neither, nothing is drawn. */
  phone?: boolean;
  email?: boolean;
  callHours?: CallHours | null;
  onCall?: () => void;
}

/** A button that fetches a member's visible phone and email, and then offers to call, mail or copy. */
export function RevealContact({ memberId, name, phone, email, callHours, onCall }: Props): ReactNode {
  const { t } = useTranslation('donor');
  const { contact, reveal, revealing } = useReveal(memberId);
  if (!phone && !email) return null;
  if (!contact) {
    const label = t(phone && email ? 'contact.showBoth' : phone ? 'contact.showPhone' : 'contact.showEmail');
    return (
      <Button
        small
        variant="tinted"
        icon={phone ? 'call-outline' : 'mail-outline'}
        label={label}
        accessibilityLabel={t('contact.of', { action: label, name })}
        loading={revealing}
        onPress={reveal}
      />
    );
  }
  const { contactPhone, contactEmail } = contact;
  if (!contactPhone && !contactEmail) return <Note alert>{t('contact.gone', { name })}</Note>;
  const hours = callHours && t('contact.hours', { hours: callHoursText(callHours) });
  return (
    <Column gap="xs" aria-live="polite">
      {!!contactPhone && <ContactLine kind="phone" value={contactPhone} name={name} onOpen={onCall} />}
      {!!contactEmail && <ContactLine kind="email" value={contactEmail} name={name} />}
      <Text variant="meta" color="muted">
        {[hours, t('contact.logged', { name })].filter(Boolean).join(' ')}
      </Text>
    </Column>
  );
}

const KINDS = {
  phone: { scheme: 'tel', icon: 'call', open: 'contact.call', copy: 'contact.copyPhone' },
  email: { scheme: 'mailto', icon: 'mail', open: 'contact.mail', copy: 'contact.copyEmail' },
} as const;

interface LineProps {
  kind: keyof typeof KINDS;
  value: string;
  name: string;
  onOpen?: () => void;
}

/** A number or an address, with buttons to copy and to use it. */
export function ContactLine({ kind, value, name, onOpen }: LineProps): ReactNode {
  const { t } = useTranslation('donor');
  const { scheme, icon, open, copy } = KINDS[kind];
  const use = (): void => {
    onOpen?.();
    void openLink(`${scheme}:${value}`);
  };
  return (
    <Row wrap spread gap="xs">
      <Text variant={kind === 'phone' ? 'subheading' : 'cardTitle'} selectable style={styles.value}>
        {value}
      </Text>
      <Row gap="xs">
        <IconButton icon="copy-outline" label={t(copy)} onPress={() => void copyText(value)} />
        <IconButton icon={icon} tone="success" label={t(open, { name })} onPress={use} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
