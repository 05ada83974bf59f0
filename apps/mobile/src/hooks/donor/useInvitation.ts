import { invitationPath, readInvitation, type Invitation } from '@community/domain/donors';
import { useState } from 'react';
import { serverUrl } from '@/config/server';
import { useMe } from '@/hooks/session/useMe';

interface InvitationState {
  place: { country: string; city: string; institute: string };
  change: (part: Partial<InvitationState['place']>) => void;
  /** What the link will really fill in. */
  invitation: Invitation;
  url: string;
}

/** A drive's link, which starts from her own city and first public institute. */
export function useInvitation(): InvitationState {
  const { country, city, education } = useMe();
  const institute = education.find((entry) => entry.onProfile)?.institute ?? '';
  const [place, setPlace] = useState({ country, city, institute });
  const invitation = readInvitation(place);
  return {
    place,
    change: (part) => setPlace((before) => ({ ...before, ...part })),
    invitation,
    url: serverUrl(invitationPath(invitation)),
  };
}
