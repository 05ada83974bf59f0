import type { RevealedContact } from '@community/domain/donors';
import { useState } from 'react';
import { revealContact } from '@/api/contacts';
import { useAction } from '@/hooks/form/useAction';

interface Reveal {
  contact: RevealedContact | null;
  reveal: () => void;
  revealing: boolean;
}

/** Holds a revealed contact in memory only, and with its owner's id, since a list reuses a card for other members. */
export function useReveal(memberId: string): Reveal {
  const [shown, setShown] = useState<{ memberId: string; contact: RevealedContact } | null>(null);
  const action = useAction({
    perform: revealContact,
    onDone: (contact, id) => setShown({ memberId: id, contact }),
  });
  return {
    contact: shown?.memberId === memberId ? shown.contact : null,
    reveal: () => action.run(memberId),
    revealing: action.running,
  };
}
