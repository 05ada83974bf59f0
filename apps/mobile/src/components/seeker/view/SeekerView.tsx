import type { PublicSeeker } from '@community/domain/seekers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RevealContact } from '@/components/contact/RevealContact';
import { EntryCard } from '@/components/profile/EntryCard';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { Row } from '@/components/ui/Layout';
import { RowGroup, ValueRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { digitsText } from '@/config/format';
import { AvailabilityPill } from '../AvailabilityPill';
import { SECTION_ICONS } from '../own/sections';
import { experienceText, placesText, salaryText, wantedText } from '../wording';
import { Showcase } from './Showcase';

/** A seeker profile as employers get it. Empty sections are left out. */
export function SeekerView({ seeker }: { seeker: PublicSeeker }): ReactNode {
  const { t } = useTranslation('seeker');
  const levels = new Map(seeker.skillLevels.map(({ name, level }) => [name, level]));
  const certificates = seeker.certificates.map(({ name, issuer, year, url }) => ({
    name,
    url,
    description: [issuer, year && digitsText(year)].filter(Boolean).join(' · '),
  }));
  return (
    <>
      <ProfileHero member={{ ...seeker, profession: experienceText(seeker.experienceYears) }}>
        <Row>
          <AvailabilityPill seeker={seeker} />
        </Row>
        <RevealContact
          memberId={seeker.id}
          name={seeker.displayName}
          phone={seeker.hasPhone}
          email={seeker.hasEmail}
        />
      </ProfileHero>
      {!!seeker.summary && <Text selectable>{seeker.summary}</Text>}
      <Wishes seeker={seeker} />
      <Rated
        title={t('field.skills')}
        items={seeker.skills.map((name) => ({ name, level: levels.get(name) }))}
      />
      {(['work', 'education'] as const).map(
        (kind) =>
          seeker[kind].length > 0 && (
            <Section key={kind} title={t(`section.${kind}`)}>
              {seeker[kind].map((entry) => (
                <EntryCard key={entry.id} entry={{ ...entry, onProfile: true }} />
              ))}
            </Section>
          ),
      )}
      <Rated title={t('section.languages')} items={seeker.languages} />
      <Showcase section="projects" items={seeker.projects} />
      <Showcase section="certificates" items={certificates} />
      <Showcase
        section="links"
        items={seeker.links.map(({ label, url }) => ({ name: label ?? t('field.url'), url }))}
      />
    </>
  );
}

function Wishes({ seeker }: { seeker: PublicSeeker }): ReactNode {
  const { t } = useTranslation('seeker');
  const rows = [
    { icon: 'flag-outline', label: t('field.titles'), value: seeker.titles.join(' · ') },
    { icon: SECTION_ICONS.wanted, label: t('section.wanted'), value: wantedText(seeker) },
    {
      icon: SECTION_ICONS.places,
      label: t('section.places'),
      value: placesText({ ...seeker, cities: [seeker, ...seeker.cities] }),
    },
    {
      icon: SECTION_ICONS.salary,
      label: t('section.salary'),
      value: seeker.salary ? salaryText(seeker.salary) : '',
    },
  ] as const;
  return (
    <Section title={t('group.looking')}>
      <RowGroup>{rows.map((row) => !!row.value && <ValueRow key={row.label} {...row} />)}</RowGroup>
    </Section>
  );
}

type Level = PublicSeeker['skillLevels' | 'languages'][number]['level'];

function Rated({ title, items }: { title: string; items: { name: string; level?: Level }[] }): ReactNode {
  const { t } = useTranslation('seeker');
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Row wrap gap="xs">
        {items.map(({ name, level }, at) => (
          <Tag
            key={at}
            tone={level ? 'info' : 'neutral'}
            label={level ? `${name} · ${t(`level.${level}`)}` : name}
          />
        ))}
      </Row>
    </Section>
  );
}
