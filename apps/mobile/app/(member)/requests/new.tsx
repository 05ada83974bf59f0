import { MAX_OPEN_REQUESTS } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFrame } from '@/components/form/FormFrame';
import { NeedFields } from '@/components/requests/NeedFields';
import { OpenLimit } from '@/components/requests/OpenLimit';
import { useNeedForm } from '@/hooks/requests/useNeedForms';
import { useNeeds } from '@/hooks/requests/useNeeds';

export default function NewNeedScreen(): ReactNode {
  const { t } = useTranslation('requests');
  const { form, today } = useNeedForm();
  const open = useNeeds({ view: 'mine', status: 'open' }).items;
  // After a lost reply, one of those may be this very request. Sending it again then opens it.
  const unanswered = form.draft.sent && !form.refusal;
  const full = open.length >= MAX_OPEN_REQUESTS && !unanswered;
  return (
    <FormFrame form={form} title={t('form.title')} submitLabel={t('post')} back="/blood" disabled={full}>
      {full ? <OpenLimit open={open} /> : <NeedFields form={form} today={today} />}
    </FormFrame>
  );
}
