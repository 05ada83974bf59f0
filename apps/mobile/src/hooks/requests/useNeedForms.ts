import { todayIn, withRules, type CalendarDate } from '@community/domain/core';
import { phoneProblem } from '@community/domain/phone';
import {
  offerInput,
  requestInput,
  requestProblems,
  type RequestDetail,
  type RequestInput,
} from '@community/domain/requests';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { changeNeed, postNeed, sendOffer } from '@/api/requests';
import { useSavedForm, type SavedForm } from '@/hooks/form/useSavedForm';
import { useMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';
import { linkedNeedValues, newNeedValues, savedNeedValues } from './need-defaults';
import { useShowNeed } from './useNeed';

export interface NeedForm {
  form: SavedForm<typeof requestInput>;
  /** The day in the request's time zone. */
  today: CalendarDate;
}

/** A repeat gives the first result. If she has closed that request since, she means a new one. */
async function postOpenNeed(values: RequestInput, idempotencyKey: string): Promise<RequestDetail> {
  const need = await postNeed(values, idempotencyKey);
  return need.status === 'open' ? need : postOpenNeed(values, `after-${need.id}`);
}

/** The form that posts a request, or edits the given one. */
export function useNeedForm(saved?: RequestDetail): NeedForm {
  const { t } = useTranslation('requests');
  const me = useMe();
  const params = useLocalSearchParams();
  const show = useShowNeed();
  const now = new Date();
  const today = todayIn((saved ?? me).timeZone, now);
  const form = useSavedForm({
    schema: withRules(requestInput, (need) => requestProblems(need, { today, country: me.country })),
    defaults: saved ? savedNeedValues(saved) : newNeedValues(me, now),
    linked: saved ? {} : linkedNeedValues(params),
    draftKey: saved ? `request:${saved.id}` : 'request',
    save: (values, { idempotencyKey, changed }) =>
      saved ? changeNeed(saved.id, changed) : postOpenNeed(values, idempotencyKey),
    invalidate: ['requests'],
    success: t(saved ? 'form.saved' : 'form.posted'),
    onSaved: (need) => {
      show(need);
      if (saved) goBack(`/requests/${need.id}`);
      else router.replace(`/requests/${need.id}`);
    },
  });
  return { form, today };
}

/** "I can help". Her number starts empty, so that it is never sent unless she adds it. */
export function useOfferForm(need: RequestDetail, onSent: () => void): SavedForm<typeof offerInput> {
  const { country } = useMe();
  const show = useShowNeed();
  return useSavedForm({
    schema: withRules(offerInput, ({ phone }) => ({ phone: phoneProblem(phone, country) })),
    defaults: { message: '', phone: '' },
    draftKey: `offer:${need.id}`,
    save: (values) => sendOffer(need.id, values),
    invalidate: ['requests', 'donor', 'alerts'],
    onSaved: ({ contactPhone, ...myResponse }) => {
      show({ ...need, responded: true, contactPhone, myResponse });
      onSent();
    },
  });
}
