import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Entry } from '@/hooks/profile/useEntryForm';
import { entryWords } from './wording';

interface Props {
  entry: Entry;
  trailing?: ReactNode;
  actions?: ReactNode;
}

export function EntryCard({ entry, ...slots }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const icon = 'institute' in entry ? 'school-outline' : 'briefcase-outline';
  return (
    <ListCard {...entryWords(entry)} {...slots} icon={icon} tone="info">
      {!!entry.description && <Text color="muted">{entry.description}</Text>}
      {!entry.onProfile && (
        <Row>
          <Tag icon="eye-off-outline" label={t('entry.hidden')} />
        </Row>
      )}
    </ListCard>
  );
}
