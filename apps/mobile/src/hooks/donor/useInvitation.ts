import { invitationPath, readInvitation, type Invitation } from '@community/domain/donors';
import { useState } from 'react';
import { serverUrl } from '@/config/server';
import { useMe } from '@/hooks/session/useMe';
import { useMyDonor } from './useMyDonor';

interface InvitationState {
  place: { country: string; city: string; institute: string };
  change: (part: Partial<InvitationState['place']>) => void;
  /** What the link will really fill in. */
  invitation: Invitation;
  url: string;
}

/** A drive's link, which starts from where she donates and her first public institute. */
export function useInvitation(): InvitationState {
  const me = useMe();
  const { country, city } = useMyDonor().data ?? me;
  const institute = me.education.find((entry) => entry.onProfile)?.institute ?? '';
  const [typed, setTyped] = useState<Partial<InvitationState['place']>>({});
  const place = { country, city, institute, ...typed };
  const invitation = readInvitation(place);
  return {
    place,
    change: (part) => setTyped((before) => ({ ...before, ...part })),
    invitation,
    url: serverUrl(invitationPath(invitation)),
  };
}
