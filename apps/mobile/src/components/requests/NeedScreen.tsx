import type { RequestDetail } from '@community/domain/requests';
import { RADII_KM } from '@community/domain/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicalDisclaimer } from '@/components/donor/MedicalDisclaimer';
import { PagedList } from '@/components/list/PagedList';
import { ReportAction } from '@/components/trust/ReportAction';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Empty } from '@/components/ui/States';
import { useLiveNeed, useMatchingDonors } from '@/hooks/requests/useNeed';
import { useMe } from '@/hooks/session/useMe';
import { CloseButtons } from './CloseButtons';
import { HelpBar } from './HelpBar';
import { MatchingDonor } from './MatchingDonor';
import { NeedHero } from './NeedHero';
import { OwnerBoard } from './OwnerBoard';
import { VisitorPanel } from './VisitorPanel';
import { shareNeed } from './wording';

/** A loaded request: a live board for its owner, and the way to help for everyone else. */
export function NeedScreen({ need }: { need: RequestDetail }): ReactNode {
  const { t } = useTranslation('requests');
  const own = useMe().id === need.ownerId;
  const open = need.status === 'open';
  const donors = useMatchingDonors(need);
  const reload = useLiveNeed(need.id, own);
  const nextStep = own ? (
    <Row wrap>
      <CloseButtons id={need.id} />
    </Row>
  ) : (
    <HelpBar need={need} />
  );
  const wider = { label: t('donors.wider'), onPress: () => searchWider(need, own) };
  return (
    <Screen
      title={t(own ? 'detail.yours' : 'detail.title')}
      back="/blood"
      actions={<TopActions need={need} own={own} />}
      footer={open && nextStep}
      scroll={false}
    >
      <PagedList
        list={donors}
        onRefresh={reload}
        header={
          <>
            {donors.status !== 'ready' && <OfflineBanner />}
            {need.hidden && <Note tone="warning">{t('detail.hidden')}</Note>}
            <NeedHero need={need} />
            {need.status !== 'open' && <Note tone="neutral">{t(`detail.${need.status}`)}</Note>}
            {own ? <OwnerBoard need={need} /> : <VisitorPanel need={need} />}
            {open && <Section title={t('donors.title')} action={wider} />}
          </>
        }
        renderItem={(donor) => <MatchingDonor need={need} donor={donor} own={own} />}
        empty={<Empty compact icon="search-outline" title={t('donors.none')} />}
        footer={donors.more === 'none' && <MedicalDisclaimer />}
      />
    </Screen>
  );
}

/** Opens the donor search as wide as it goes: around the hospital, or without a point in its whole country. */
function searchWider({ id, bloodGroup, geo, city, country }: RequestDetail, own: boolean): void {
  const place = geo ? { ...geo, city, radiusKm: Math.max(...RADII_KM) } : {};
  const params = { forPatient: bloodGroup, country, ...place, ...(own && { askFor: id }) };
  router.push({ pathname: '/donors', params });
}

function TopActions({ need, own }: { need: RequestDetail; own: boolean }): ReactNode {
  const { t } = useTranslation('requests');
  const open = need.status === 'open';
  if (own) {
    const edit = (): void => router.push(`/requests/${need.id}/edit`);
    return open && <IconButton icon="create-outline" label={t('form.edit')} onPress={edit} />;
  }
  return (
    <>
      {open && (
        <IconButton
          icon="share-social-outline"
          label={t('share.short')}
          onPress={() => shareNeed(need, false)}
        />
      )}
      <ReportAction targetType="request" targetId={need.id} />
    </>
  );
}
