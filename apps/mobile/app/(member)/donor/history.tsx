import type { Donation, OwnDonor } from '@community/domain/donors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ForDonors } from '@/components/donor/ForDonors';
import { DonationSheet } from '@/components/donor/status/DonationSheet';
import { PagedList } from '@/components/list/PagedList';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { dateText } from '@/config/format';
import { useDonations } from '@/hooks/donor/useDonorLists';

export default function DonationHistoryScreen(): ReactNode {
  const { t } = useTranslation('donor');
  return <ForDonors title={t('history.title')}>{(donor) => <History donor={donor} />}</ForDonors>;
}

function History({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation('donor', { keyPrefix: 'history' });
  const [sheet, setSheet] = useState<{ donation: Donation | null } | null>(null);
  const add = <Button icon="add" label={t('add')} onPress={() => setSheet({ donation: null })} />;
  return (
    <Screen title={t('title')} back="/donor" scroll={false} footer={add}>
      <PagedList
        list={useDonations()}
        header={
          <Note tone="success" icon="lock-closed-outline" title={t('count', { count: donor.donationCount })}>
            {t('private')}
          </Note>
        }
        renderItem={(donation) => (
          <RowGroup>
            <LinkRow
              icon="water"
              tone="red"
              label={dateText(donation.date)}
              onPress={() => setSheet({ donation })}
            />
          </RowGroup>
        )}
        empty={<Empty icon="water-outline" title={t('none')} message={t('noneDetail')} />}
      />
      {sheet && <DonationSheet {...sheet} today={donor.today} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
