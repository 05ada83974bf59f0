import { contactLinkOf } from '@community/domain/posts';
import type { PublicSeeker } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { openLink } from '@/platform/open-link';
import { SECTION_ICONS } from '../own/sections';

interface Props {
  section: 'projects' | 'certificates' | 'links';
  items: PublicSeeker['projects'];
}

/** Named things, each with its address in plain sight. An address that is unsafe to open stays text. */
export function Showcase({ section, items }: Props): ReactNode {
  const { t } = useTranslation('seeker');
  if (items.length === 0) return null;
  return (
    <Section title={t(`section.${section}`)}>
      {items.map(({ name, description, url }, at) => (
        <ListCard
          key={at}
          title={name}
          subtitle={url ?? undefined}
          icon={SECTION_ICONS[section]}
          tone="info"
          trailing={!!url && <OpenButton name={name} address={url} />}
        >
          {!!description && <Text color="muted">{description}</Text>}
        </ListCard>
      ))}
    </Section>
  );
}

function OpenButton({ name, address }: { name: string; address: string }): ReactNode {
  const { t } = useTranslation('seeker');
  const link = contactLinkOf(address);
  return (
    link && <IconButton icon="open-outline" label={t('open', { name })} onPress={() => void openLink(link)} />
  );
}
