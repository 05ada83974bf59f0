import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { RowGroup, ValueRow } from '@/components/ui/Rows';
import { copyText } from '@/platform/clipboard';
import { isOpenable, openLink } from '@/platform/open-link';

/** The operator may give an email address, a web page or any other text. */
export function SupportContact({ contact }: { contact: string | null }): ReactNode {
  const { t } = useTranslation('trust');
  if (!contact) return <Note>{t('legal.noContact')}</Note>;
  const link = /^[^\s:@]+@\S+$/.test(contact) ? `mailto:${contact}` : contact;
  const actions = (
    <Row gap="xs">
      <IconButton icon="copy-outline" label={t('legal.copyContact')} onPress={() => void copyText(contact)} />
      {isOpenable(link) && (
        <IconButton icon="open-outline" label={t('legal.openContact')} onPress={() => void openLink(link)} />
      )}
    </Row>
  );
  return (
    <RowGroup>
      <ValueRow label={t('legal.contact')} value={contact} trailing={actions} />
    </RowGroup>
  );
}
