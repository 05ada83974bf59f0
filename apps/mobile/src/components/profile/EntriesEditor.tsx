import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryKind } from '@/api/people';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useDeleteEntry, type Entry } from '@/hooks/profile/useEntryForm';
import { useMe } from '@/hooks/session/useMe';
import { EntryCard } from './EntryCard';
import { EntrySheet } from './EntrySheet';
import { entryWords } from './wording';

interface Props {
  kind: EntryKind;
  /** A new entry starts with "Show on my profile" off. */
  hiddenAtFirst?: boolean;
}

/** The member's education and work, or with `kind` one of them. Each entry is saved by itself. */
export function EntriesEditor({ kind, hiddenAtFirst }: Partial<Props>): ReactNode {
  const kinds: EntryKind[] = kind ? [kind] : ['education', 'work'];
  return kinds.map((one) => <EntriesOfKind key={one} kind={one} hiddenAtFirst={hiddenAtFirst} />);
}

function EntriesOfKind({ kind, hiddenAtFirst }: Props): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const entries: Entry[] = useMe()[kind];
  const [editing, setEditing] = useState<{ entry: Entry | null } | null>(null);
  const [doomed, setDoomed] = useState<Entry | null>(null);
  const remove = useDeleteEntry(kind, () => setDoomed(null));
  const buttons = (entry: Entry): ReactNode => (
    <Row gap="xs">
      <IconButton
        icon="create-outline"
        label={t('entry.edit', entryWords(entry))}
        onPress={() => setEditing({ entry })}
      />
      <IconButton
        icon="trash-outline"
        label={t('entry.delete', entryWords(entry))}
        onPress={() => setDoomed(entry)}
      />
    </Row>
  );
  return (
    <Section title={t(`${kind}.title`)}>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} trailing={buttons(entry)} />
      ))}
      <Button
        small
        variant="secondary"
        icon="add"
        label={t(`${kind}.add`)}
        onPress={() => setEditing({ entry: null })}
      />
      {editing && (
        <EntrySheet {...{ kind, hiddenAtFirst }} entry={editing.entry} onClose={() => setEditing(null)} />
      )}
      {doomed && (
        <ConfirmSheet
          open
          icon="trash-outline"
          title={t('entry.delete', entryWords(doomed))}
          message={t('entry.deleteDetail')}
          confirmLabel={t('common:delete')}
          loading={remove.running}
          onConfirm={() => remove.run(doomed.id)}
          onClose={() => setDoomed(null)}
        />
      )}
    </Section>
  );
}
