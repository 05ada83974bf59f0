import { distanceKm, type GeoPoint } from '@community/domain/core';
import type { PersonItem } from '@community/domain/people';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DonorBadge } from '@/components/donor/DonorBadge';
import { joinFacts } from '@/components/profile/wording';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Tag } from '@/components/ui/Tag';
import { digitsText, distanceText } from '@/config/format';

const INSTITUTES_SHOWN = 3;

export function PersonCard({ person, origin }: { person: PersonItem; origin: GeoPoint | null }): ReactNode {
  const { id, displayName, photoUrl, profession, headline, city, geo, bloodGroup, education } = person;
  const distance = origin && geo && distanceText(distanceKm(origin, geo));
  return (
    <ListCard
      title={displayName}
      subtitle={joinFacts(profession ?? headline, city, distance)}
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
      trailing={bloodGroup && <DonorBadge group={bloodGroup} />}
      onPress={() => router.push(`/users/${id}`)}
    >
      {education.length > 0 && (
        <Row wrap gap="xs">
          {education.slice(0, INSTITUTES_SHOWN).map(({ institute, batchYear }, at) => (
            <Tag
              key={at}
              icon="school-outline"
              label={joinFacts(institute, batchYear !== null && digitsText(batchYear))}
            />
          ))}
        </Row>
      )}
    </ListCard>
  );
}
