import type { ReactNode } from 'react';
import { useMyDonor } from '@/hooks/donor/useMyDonor';
import { useNeeds } from '@/hooks/requests/useNeeds';
import { InlineList } from './InlineList';
import { NeedCard } from './NeedCard';
import { NoNeeds } from './NoNeeds';

/** The open requests that the member can give to, nearest first. */
export function AnswerableRequests(): ReactNode {
  const list = useNeeds({ view: 'answerable' });
  const origin = useMyDonor().data?.geo;
  return (
    <InlineList
      list={list}
      renderItem={(request) => <NeedCard request={request} origin={origin} />}
      empty={<NoNeeds view="answerable" />}
    />
  );
}
