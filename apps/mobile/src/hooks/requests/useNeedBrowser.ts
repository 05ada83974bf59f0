import type { BloodGroup } from '@community/domain/blood';
import type { RequestSummary, RequestView } from '@community/domain/requests';
import { useState } from 'react';
import type { PagedListState } from '@/hooks/list/usePagedList';
import { useMe } from '@/hooks/session/useMe';
import { useNeeds } from './useNeeds';

export interface Town {
  city: string;
  country: string;
}

interface Choices {
  view: RequestView;
  bloodGroup?: BloodGroup;
  /** Null means every city. */
  town: Town | null;
}

export interface NeedBrowser extends Choices {
  list: PagedListState<RequestSummary>;
  choose: (changes: Partial<Choices>) => void;
}

/** The Blood tab's list. It follows the member's city until she chooses another, and filters only the open view. */
export function useNeedBrowser(): NeedBrowser {
  const { city, country } = useMe();
  const [chosen, setChosen] = useState<Partial<Choices>>({});
  const { view = 'open', bloodGroup, town = { city, country } } = chosen;
  const list = useNeeds(view === 'open' ? { view, bloodGroup, ...town } : { view });
  return { view, bloodGroup, town, list, choose: (changes) => setChosen({ ...chosen, ...changes }) };
}
