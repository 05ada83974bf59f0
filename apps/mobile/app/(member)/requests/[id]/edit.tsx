import type { RequestDetail } from '@community/domain/requests';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFrame } from '@/components/form/FormFrame';
import { NeedFields } from '@/components/requests/NeedFields';
import { WithNeed } from '@/components/requests/WithNeed';
import { Note } from '@/components/ui/Note';
import { useNeedForm } from '@/hooks/requests/useNeedForms';
import { useMe } from '@/hooks/session/useMe';

export default function EditNeedScreen(): ReactNode {
  const me = useMe();
  return (
    <WithNeed>
      {(need) =>
        need.ownerId === me.id && need.status === 'open' ? (
          <EditForm need={need} />
        ) : (
          <Redirect href={`/requests/${need.id}`} />
        )
      }
    </WithNeed>
  );
}

function EditForm({ need }: { need: RequestDetail }): ReactNode {
  const { t } = useTranslation('requests');
  const { form, today } = useNeedForm(need);
  return (
    <FormFrame form={form} title={t('form.edit')} submitLabel={t('form.save')} back={`/requests/${need.id}`}>
      {need.offerCount > 0 && <Note>{t('form.editTells')}</Note>}
      <NeedFields form={form} today={today} />
    </FormFrame>
  );
}
