import type { OwnDonor } from '@community/domain/donors';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentTerms } from '@/components/donor/ConsentTerms';
import { ForDonors } from '@/components/donor/ForDonors';
import { DonorCard } from '@/components/finder/DonorCard';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { dateText } from '@/config/format';
import { usePreview } from '@/hooks/donor/usePreview';

export default function DonorPreviewScreen(): ReactNode {
  const { t } = useTranslation('donor');
  return <ForDonors title={t('preview.title')}>{(donor) => <Preview donor={donor} />}</ForDonors>;
}

function Preview({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation('donor');
  const edit = (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t('edit.title')}
      onPress={() => router.push('/donor/edit')}
    />
  );
  return (
    <Screen title={t('preview.title')} back="/donor" footer={edit}>
      <Text color="muted">{t('preview.intro')}</Text>
      <QueryState query={usePreview()} skeleton={<CardSkeletons count={1} />}>
        {(shown) => <DonorCard preview donor={shown} />}
      </QueryState>
      {donor.status !== 'ready' && <Note>{t('preview.notReady')}</Note>}
      <Section title={t('consent.title')}>
        <ConsentTerms />
        <Text variant="meta" color="muted">
          {t('consent.given', { date: dateText(donor.consentAt), version: donor.consentVersion })}
        </Text>
      </Section>
    </Screen>
  );
}
