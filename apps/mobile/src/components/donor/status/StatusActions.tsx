import { isResting, type OwnDonor } from '@community/domain/donors';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Note } from '@/components/ui/Note';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { WideButton } from '@/components/ui/WideButton';
import { useDonatedToday, useStopBeingDonor } from '@/hooks/donor/useDonorActions';
import { useMe } from '@/hooks/session/useMe';

export function DonatedButton({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation('donor');
  const donated = useDonatedToday();
  if (isResting(donor, donor.today)) return null;
  return (
    <Button icon="water" label={t('donated.today')} loading={donated.running} onPress={() => donated.run()} />
  );
}

/** Warns a donor who counts on alerts that she has switched them off. */
export function AlertsOffNote(): ReactNode {
  const { t } = useTranslation('donor');
  if (useMe().alertRequests) return null;
  return (
    <Note
      tone="warning"
      icon="notifications-off-outline"
      action={{ label: t('status.alertsAction'), onPress: () => router.push('/settings') }}
    >
      {t('status.alertsOff')}
    </Note>
  );
}

export function InviteButton(): ReactNode {
  const { t } = useTranslation('donor');
  return (
    <WideButton
      variant="secondary"
      tone="red"
      icon="qr-code-outline"
      label={t('invite.title')}
      detail={t('invite.detail')}
      onPress={() => router.push('/donor/invite')}
    />
  );
}

export function LeaveButton(): ReactNode {
  const { t } = useTranslation('donor');
  const [asking, setAsking] = useState(false);
  const [hide, setHide] = useState(true);
  const { phoneVisible } = useMe();
  const leave = useStopBeingDonor();
  return (
    <>
      <Button variant="ghost" icon="exit-outline" label={t('leave.title')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('leave.title')}
        message={t('leave.text')}
        confirmLabel={t('leave.confirm')}
        icon="trash-outline"
        loading={leave.running}
        onConfirm={() => leave.run({ hidePhone: phoneVisible && hide })}
      >
        {phoneVisible && (
          <RowGroup>
            <SwitchRow
              label={t('leave.hidePhone')}
              detail={t('leave.hidePhoneDetail')}
              value={hide}
              onChange={setHide}
            />
          </RowGroup>
        )}
      </ConfirmSheet>
    </>
  );
}
