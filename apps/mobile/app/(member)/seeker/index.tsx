import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteSeekerButton, JobRows, VisibilityRows } from '@/components/seeker/own/SeekerControls';
import { ForSeekers } from '@/components/seeker/own/ForSeekers';
import { SectionRows } from '@/components/seeker/own/SectionRows';
import { SeekerHero } from '@/components/seeker/own/SeekerHero';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';

export default function MySeekerScreen(): ReactNode {
  const { t } = useTranslation('seeker');
  return (
    <ForSeekers>
      {(seeker) => (
        <Screen title={t('title')} back="/jobs">
          <OfflineBanner />
          <SeekerHero seeker={seeker} />
          <VisibilityRows seeker={seeker} />
          <JobRows />
          <SectionRows seeker={seeker} />
          <DeleteSeekerButton />
        </Screen>
      )}
    </ForSeekers>
  );
}
