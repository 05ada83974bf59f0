import type { OwnSeeker } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/session/useMe';
import { editSection, SECTION_ICONS, sectionSummaries } from './sections';

const GROUPS = [
  { group: 'looking', sections: ['wanted', 'availability', 'places', 'salary'] },
  { group: 'offering', sections: ['about', 'skills', 'work', 'education', 'languages'] },
  { group: 'proof', sections: ['projects', 'certificates', 'links'] },
] as const;

/** Every section of her profile, each leading to its own short form. */
export function SectionRows({ seeker }: { seeker: OwnSeeker }): ReactNode {
  const { t } = useTranslation('seeker');
  const summaries = sectionSummaries(seeker, useMe());
  return GROUPS.map(({ group, sections }) => (
    <Section key={group} title={t(`group.${group}`)}>
      <RowGroup>
        {sections.map((section) => (
          <LinkRow
            key={section}
            icon={SECTION_ICONS[section]}
            tone={summaries[section] ? 'info' : 'neutral'}
            label={t(`section.${section}`)}
            detail={summaries[section] || t('notAdded')}
            onPress={() => editSection(section)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
