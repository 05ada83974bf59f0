import { contactLinkOf } from '@community/domain/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { copyText } from '@/platform/clipboard';
import { openLink } from '@/platform/open-link';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Missing from a post's offline copy. */
  contact: string | undefined;
  country: string;
}

/** What a member gave as her post's contact, to call, open or copy. */
export function ContactSheet({ contact, country, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} footer={contact && <Ways contact={contact} link={contactLinkOf(contact, country)} />}>
      <Text selectable variant={contact ? 'subheading' : 'body'}>
        {contact ?? t('offlineEmpty')}
      </Text>
    </Sheet>
  );
}

function Ways({ contact, link }: { contact: string; link: string | null }): ReactNode {
  const { t } = useTranslation('market');
  const calls = link?.startsWith('tel:');
  return (
    <Row wrap>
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
          icon={calls ? 'call-outline' : 'open-outline'}
          label={t(calls ? 'contact.call' : 'contact.open')}
          onPress={() => void openLink(link)}
        />
      )}
    </Row>
  );
}
