import {
  donationProblem,
  donorFields,
  donorRegistration,
  readInvitation,
  type OwnDonor,
} from '@community/domain/donors';
import type { OwnProfile } from '@community/domain/members';
import { phoneProblem } from '@community/domain/phone';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { changeDonor, registerDonor } from '@/api/donor';
import { useSavedForm, type SavedForm } from '@/hooks/form/useSavedForm';
import { useMe } from '@/hooks/session/useMe';
import { useToday } from '@/hooks/session/useToday';
import { goBack } from '@/platform/go-back';
import { withRule } from './field-rule';
import { DONOR_RESOURCES, useShowDonor } from './useMyDonor';

const invalidate = [...DONOR_RESOURCES, 'me'];
const { contactPhone, lastDonation } = donorFields.shape;

const phoneRule = (me: OwnProfile): typeof contactPhone =>
  withRule(contactPhone, (typed) => phoneProblem(typed, me.country));

/** The registration, starting from her profile or from an invitation's place. */
export function useRegistrationForm(): SavedForm<typeof donorRegistration> {
  const [me, today] = [useMe(), useToday()];
  const invitation = readInvitation(useLocalSearchParams());
  return useSavedForm({
    schema: donorRegistration.extend({
      contactPhone: phoneRule(me),
      lastDonation: withRule(lastDonation, (date) => donationProblem(date, today)),
    }),
    defaults: {
      bloodGroup: '',
      country: me.country,
      city: me.city,
      institute: '',
      batchYear: '',
      geo: null,
      area: '',
      lastDonation: '',
      contactPhone: me.contactPhone ?? '',
      phoneVisible: me.phoneVisible,
      languages: [],
      callHours: null,
      note: '',
      consent: false,
    },
    linked: invitation,
    draftKey: 'donor',
    // The phone and its switch are the profile's, so they are sent only if she changed them here.
    save: (values, { changed }) =>
      registerDonor({ ...values, contactPhone: changed.contactPhone, phoneVisible: changed.phoneVisible }),
    invalidate,
    onSaved: useShowDonor(),
  });
}

export function useDonorEditForm(donor: OwnDonor): SavedForm<typeof donorFields> {
  const { t } = useTranslation();
  const [me, show] = [useMe(), useShowDonor()];
  const { bloodGroup, country, city, geo, languages, callHours } = donor;
  return useSavedForm({
    schema: donorFields.extend({ contactPhone: phoneRule(me) }),
    defaults: {
      bloodGroup,
      country,
      city,
      geo,
      languages,
      callHours,
      area: donor.area ?? '',
      note: donor.note ?? '',
      contactPhone: me.contactPhone ?? '',
      phoneVisible: me.phoneVisible,
    },
    draftKey: `donor:${donor.consentAt}`,
    save: (_values, { changed }) => changeDonor(changed),
    invalidate,
    success: t('saved'),
    onSaved: (saved) => {
      show(saved);
      goBack('/donor');
    },
  });
}
