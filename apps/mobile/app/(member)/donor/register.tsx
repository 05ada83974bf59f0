import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ForDonors } from '@/components/donor/ForDonors';
import { RegistrationSteps } from '@/components/donor/form/RegistrationSteps';
import { AlertsOffNote } from '@/components/donor/status/StatusActions';
import { StatusHero } from '@/components/donor/status/StatusHero';
import { AnswerableRequests } from '@/components/requests/AnswerableRequests';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

/** The steps, and once she is a donor the requests that she can answer. */
export default function DonorRegistrationScreen(): ReactNode {
  const { t } = useTranslation('donor');
  const onward = (
    <Button variant="secondary" label={t('status.title')} onPress={() => router.replace('/donor')} />
  );
  return (
    <ForDonors title={t('become.title')} otherwise={<RegistrationSteps />}>
      {(donor) => (
        <Screen title={t('register.done')} back="/blood" footer={onward}>
          <OfflineBanner />
          <StatusHero donor={donor} />
          <AlertsOffNote />
          <Section title={t('register.answerable')}>
            <AnswerableRequests />
          </Section>
        </Screen>
      )}
    </ForDonors>
  );
}
