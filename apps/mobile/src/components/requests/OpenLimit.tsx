import { MAX_OPEN_REQUESTS, type RequestSummary } from '@community/domain/requests';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Note } from '@/components/ui/Note';
import { ruleText } from '@/config/rule-text';
import { CloseButtons } from './CloseButtons';
import { NeedCard } from './NeedCard';

/** Takes the form's place at the limit, with a way to close each open request. */
export function OpenLimit({ open }: { open: RequestSummary[] }): ReactNode {
  return (
    <Column gap="cards">
      <Note alert tone="warning">
        {ruleText('requests.openLimit', { limit: MAX_OPEN_REQUESTS })}
      </Note>
      {open.map((request) => (
        <NeedCard key={request.id} request={request} actions={<CloseButtons id={request.id} />} />
      ))}
    </Column>
  );
}
