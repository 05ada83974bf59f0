import { bloodGroupLabel } from '@community/domain/blood';
import { CALL_MARK_DAYS, CALL_MARKS, type MarkedDonor } from '@community/domain/finder';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { digitsText } from '@/config/format';
import { useClearCallList } from '@/hooks/finder/useCallMarks';
import { DonorActions } from './DonorActions';

/** The donors whom the member has marked: those who are coming first, then those to try again. */
export function CallList({ donors }: { donors: MarkedDonor[] }): ReactNode {
  const { t } = useTranslation('finder');
  if (donors.length === 0) {
    const action = { label: t('title'), onPress: () => router.dismissTo('/donors') };
    return (
      <Empty
        icon="clipboard-outline"
        title={t('calls.none')}
        message={t('calls.noneDetail')}
        action={action}
      />
    );
  }
  const groups = CALL_MARKS.map((mark) => ({ mark, marked: donors.filter((donor) => donor.mark === mark) }));
  return (
    <>
      <Note tone="neutral" icon="lock-closed-outline">
        {t('calls.private', { days: CALL_MARK_DAYS })}
      </Note>
      {groups
        .filter(({ marked }) => marked.length > 0)
        .map(({ mark, marked }) => (
          <Section key={mark} title={`${t(`mark.${mark}`)} · ${digitsText(marked.length)}`}>
            {marked.map((donor) => (
              <MarkedCard key={donor.id} donor={donor} />
            ))}
          </Section>
        ))}
      <ClearList />
    </>
  );
}

function MarkedCard({ donor }: { donor: MarkedDonor }): ReactNode {
  return (
    <ListCard
      title={donor.displayName}
      leading={<Avatar name={donor.displayName} photoUrl={donor.photoUrl} />}
      trailing={
        <Text variant="heading" color="red">
          {bloodGroupLabel(donor.bloodGroup)}
        </Text>
      }
      onPress={() => router.push(`/users/${donor.id}`)}
      actions={<DonorActions donor={donor} />}
    />
  );
}

function ClearList(): ReactNode {
  const { t } = useTranslation('finder');
  const [asking, setAsking] = useState(false);
  const clear = useClearCallList(() => setAsking(false));
  return (
    <>
      <Button variant="ghost" label={t('calls.clear')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('calls.clearTitle')}
        message={t('calls.clearMessage')}
        confirmLabel={t('calls.clearConfirm')}
        loading={clear.running}
        onConfirm={() => clear.run()}
      />
    </>
  );
}
