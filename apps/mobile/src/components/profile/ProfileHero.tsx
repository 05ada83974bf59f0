import type { BloodGroup } from '@community/domain/blood';
import type { PublicProfile } from '@community/domain/people';
import { countryName } from '@community/domain/places';
import type { ReactNode } from 'react';
import { DonorBadge } from '@/components/donor/DonorBadge';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/config/i18n';

interface Props {
  member: Pick<PublicProfile, 'displayName' | 'photoUrl' | 'headline' | 'profession' | 'country' | 'city'>;
  bloodGroup?: BloodGroup;
  children?: ReactNode;
}

export function ProfileHero({ member, bloodGroup, children }: Props): ReactNode {
  const { language } = useLanguage();
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar size="large" name={member.displayName} photoUrl={member.photoUrl} />
        <Column grow gap="xs">
          <Text variant="heading">{member.displayName}</Text>
          {!!member.headline && <Text color="muted">{member.headline}</Text>}
        </Column>
      </Row>
      <Row wrap gap="xs">
        {bloodGroup && <DonorBadge group={bloodGroup} />}
        {!!member.profession && <Tag icon="briefcase-outline" label={member.profession} />}
        <Tag icon="location-outline" label={`${member.city}, ${countryName(member.country, language)}`} />
      </Row>
      {children}
    </HeroCard>
  );
}
