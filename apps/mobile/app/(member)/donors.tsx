import type { DonorItem } from '@community/domain/finder';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MedicalDisclaimer } from '@/components/donor/MedicalDisclaimer';
import { CallListButton } from '@/components/finder/CallListButton';
import { DetailChips } from '@/components/finder/DetailChips';
import { DonorCard } from '@/components/finder/DonorCard';
import { NextSteps } from '@/components/finder/NextSteps';
import { PatientGroup } from '@/components/finder/PatientGroup';
import { PlaceChips } from '@/components/finder/PlaceChips';
import { typedDetails } from '@/components/finder/wording';
import { PagedList } from '@/components/list/PagedList';
import { AskDonor } from '@/components/requests/AskDonor';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { useDonorSearch } from '@/hooks/finder/useDonorSearch';

export default function FindDonorsScreen(): ReactNode {
  const { t } = useTranslation('finder');
  const search = useDonorSearch();
  const { filters, place, list, askFor } = search;
  const [asked, setAsked] = useState<string[]>([]);
  const matched = typedDetails(filters).map(({ label }) => label);
  const askButton = (donor: DonorItem): ReactNode =>
    askFor &&
    donor.ready && (
      <AskDonor
        requestId={askFor}
        donor={{ ...donor, asked: asked.includes(donor.id) }}
        onAsked={() => setAsked((ids) => [...ids, donor.id])}
      />
    );
  return (
    <Screen title={t('title')} back="/blood" actions={<CallListButton />} scroll={false}>
      <PagedList
        list={list}
        header={
          <>
            <PatientGroup {...search} />
            <View>
              <PlaceChips {...search} />
              {filters.forPatient && <DetailChips {...search} />}
            </View>
          </>
        }
        renderItem={(donor) => (
          <DonorCard
            donor={donor}
            origin={place.centre}
            patient={filters.forPatient}
            matched={matched}
            action={askButton(donor)}
          />
        )}
        empty={<Empty compact icon="search-outline" title={t('none')} message={t('noneDetail')} />}
        footer={
          <>
            {list.status === 'ready' && list.more === 'none' && <NextSteps {...search} />}
            {list.more === 'none' && <MedicalDisclaimer />}
          </>
        }
      />
    </Screen>
  );
}
