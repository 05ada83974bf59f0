import type { Candidate } from '@community/domain/seekers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { AvailabilityPill } from './AvailabilityPill';
import { experienceText } from './wording';

const SHOWN_SKILLS = 5;

interface Props {
  candidate: Candidate;
  trailing?: ReactNode;
  /** Buttons, below the pressable part. */
  actions?: ReactNode;
  /** Shown in place of her skills. */
  children?: ReactNode;
}

export function CandidateCard({ candidate, children, ...slots }: Props): ReactNode {
  const { t } = useTranslation('seeker');
  const { id, displayName, photoUrl, titles, headline, city, skills } = candidate;
  const footer = (
    <>
      <Text variant="strong">{experienceText(candidate.experienceYears)}</Text>
      <AvailabilityPill seeker={candidate} />
    </>
  );
  return (
    <ListCard
      title={displayName}
      subtitle={[titles[0] ?? headline, city].filter(Boolean).join(' · ')}
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
      footer={footer}
      {...slots}
      onPress={() => router.push(`/seekers/${id}`)}
    >
      {children ??
        (skills.length > 0 && (
          <Row wrap gap="xs">
            {skills.slice(0, SHOWN_SKILLS).map((skill) => (
              <Tag key={skill} label={skill} />
            ))}
            {skills.length > SHOWN_SKILLS && (
              <Tag label={t('moreSkills', { more: skills.length - SHOWN_SKILLS })} />
            )}
          </Row>
        ))}
    </ListCard>
  );
}
