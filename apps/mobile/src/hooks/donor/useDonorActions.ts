import type { DonorChanges } from '@community/domain/donors';
import { useTranslation } from 'react-i18next';
import { addDonationToday, changeDonor, confirmDonor, deleteDonation, removeDonor } from '@/api/donor';
import { saveMe } from '@/api/me';
import { useAction, type ActionState } from '@/hooks/form/useAction';
import { DONOR_RESOURCES as invalidate, useShowDonor } from './useMyDonor';

export function useChangeDonor(
  options: { success?: string; onDone?: () => void } = {},
): ActionState<DonorChanges> {
  const show = useShowDonor();
  return useAction({
    perform: changeDonor,
    invalidate,
    success: options.success,
    onDone: (donor) => {
      show(donor);
      options.onDone?.();
    },
  });
}

export function useConfirmDonor(): ActionState {
  const { t } = useTranslation('donor');
  return useAction({ perform: confirmDonor, invalidate, success: t('confirm.done'), onDone: useShowDonor() });
}

export function useDonatedToday(): ActionState {
  const { t } = useTranslation('donor');
  return useAction({ perform: addDonationToday, invalidate, success: t('donated.done') });
}

export function useDeleteDonation(onDone: () => void): ActionState<string> {
  return useAction({ perform: deleteDonation, invalidate, onDone });
}

export function useStopBeingDonor(): ActionState<{ hidePhone: boolean }> {
  const { t } = useTranslation('donor');
  const show = useShowDonor();
  return useAction({
    async perform({ hidePhone }) {
      if (hidePhone) await saveMe({ phoneVisible: false });
      await removeDonor();
    },
    invalidate: [...invalidate, 'me'],
    success: t('leave.done'),
    onDone: () => show(null),
  });
}
