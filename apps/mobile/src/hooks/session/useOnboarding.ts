import { timeZoneName } from '@community/domain/core';
import { onboardingInput } from '@community/domain/members';
import { getCalendars } from 'expo-localization';

import { type SavedForm, useSavedForm } from '@/hooks/form/useSavedForm';

import { useSaveMe } from './useMe';

/** A new member's first form. Once it is saved, the guards open Home or the link that she followed. */
export function useOnboarding(): SavedForm<typeof onboardingInput> {
  const { mutateAsync } = useSaveMe();
  return useSavedForm({
    schema: onboardingInput,
    // The country is not guessed from the device: many phones are set to American English wherever they are.
    defaults: { displayName: '', country: '', city: '', geo: null },
    draftKey: 'onboarding',
    save: (values) =>
      mutateAsync({ ...values, timeZone: timeZoneName.safeParse(getCalendars()[0]?.timeZone).data }),
  });
}
