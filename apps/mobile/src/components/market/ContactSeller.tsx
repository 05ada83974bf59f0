import { applyLinkOf } from '@community/domain/jobs';
import type { ListingDetail } from '@community/domain/listings';
import { parsePhone } from '@community/domain/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/platform/clipboard';
import { openLink } from '@/platform/open-link';

export function ContactSeller({
  listing: { contact, country, owner },
}: {
  listing: ListingDetail;
}): ReactNode {
  const { t } = useTranslation('market');
  const [open, setOpen] = useState(false);
  const phone = parsePhone(contact, country);
  const link = phone ? `tel:${phone}` : applyLinkOf(contact);
  const buttons = (
    <Row>
      <Button
        grow
        variant="secondary"
        icon="copy-outline"
        label={t('contact.copy')}
        onPress={() => void copyText(contact)}
      />
      {!!link && (
        <Button
          grow
          icon="open-outline"
          label={t(link.startsWith('tel:') ? 'contact.call' : 'contact.open')}
          onPress={() => void openLink(link)}
        />
      )}
    </Row>
  );
  return (
    <>
      <Button icon="call-outline" label={t('contact.button')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={owner.displayName}
        subtitle={t('contact.advice')}
        footer={buttons}
      >
        <Text selectable variant="subheading">
          {contact}
        </Text>
      </Sheet>
    </>
  );
}
