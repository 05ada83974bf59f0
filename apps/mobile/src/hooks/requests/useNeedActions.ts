import type { Closing, RequestDetail } from '@community/domain/requests';
import { useTranslation } from 'react-i18next';
import { askDonor, changeNeed, withdrawOffer } from '@/api/requests';
import { useAction, type ActionState } from '@/hooks/form/useAction';
import { useShowNeed } from './useNeed';

const invalidate = ['requests'];

export function useCloseNeed(id: string, onClosed: () => void): ActionState<Closing> {
  const show = useShowNeed();
  return useAction({
    perform: (status: Closing) => changeNeed(id, { status }),
    invalidate,
    inline: true,
    onDone: (need) => {
      show(need);
      onClosed();
    },
  });
}

export function useAskDonor(
  id: string,
  donor: { id: string; displayName: string },
  onDone?: () => void,
): ActionState {
  const { t } = useTranslation('requests');
  const success = t('donors.askSent', { name: donor.displayName });
  return useAction({ perform: () => askDonor(id, donor.id), invalidate, success, onDone });
}

export function useWithdrawOffer(need: RequestDetail): ActionState {
  const { t } = useTranslation('requests');
  const show = useShowNeed();
  return useAction({
    perform: () => withdrawOffer(need.id),
    invalidate,
    inline: true,
    success: t('withdraw.done'),
    onDone: () => show({ ...need, responded: false, myResponse: null, contactPhone: null }),
  });
}
