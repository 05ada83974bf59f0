import { type Invitation, readInvitation } from '@community/domain/donors';
import { onboardingInput } from '@community/domain/members';

import { type SavedForm, useSavedForm } from '@/hooks/form/useSavedForm';
import { usePendingLink } from '@/store/pending-link';

import { deviceZone } from './useDeviceZone';
import { useSaveMe } from './useMe';

/** The place of the blood drive whose link she followed, if she did. */
function invitationIn(link: string | null): Invitation {
  const [path, query] = link?.split('?') ?? [];
  if (!path?.endsWith('/donor/register')) return {};
  return readInvitation(Object.fromEntries(new URLSearchParams(query)));
}

/** A new member's first form. Once it is saved, the guards open Home or the link that she followed. */
export function useOnboarding(): SavedForm<typeof onboardingInput> {
  const { mutateAsync } = useSaveMe();
  const { country = '', city = '' } = invitationIn(usePendingLink());
  return useSavedForm({
    schema: onboardingInput,
    // The country is not guessed from the device: many phones are set to American English wherever they are.
    defaults: { displayName: '', country, city, geo: null },
    draftKey: 'onboarding',
    save: (values) => mutateAsync({ ...values, timeZone: deviceZone() }),
  });
}
