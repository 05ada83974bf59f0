import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactSheet } from '@/components/posts/ContactSheet';
import { Button } from '@/components/ui/Button';
import type { KeptListing } from '@/hooks/market/useListings';

export function ContactSeller({ listing }: { listing: KeptListing }): ReactNode {
  const { t } = useTranslation('market');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="call-outline" label={t('contact.button')} onPress={() => setOpen(true)} />
      <ContactSheet
        open={open}
        onClose={() => setOpen(false)}
        title={listing.owner.displayName}
        subtitle={t('contact.advice')}
        contact={listing.contact}
        country={listing.country}
      />
    </>
  );
}
