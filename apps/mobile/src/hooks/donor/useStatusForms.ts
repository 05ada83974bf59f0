import { calendarDate, type CalendarDate } from '@community/domain/core';
import {
  donationInput,
  donationProblem,
  donorFields,
  pauseProblem,
  type Donation,
  type OwnDonor,
} from '@community/domain/donors';
import { z } from 'zod';
import { addDonation, changeDonor, correctDonation } from '@/api/donor';
import { useSavedForm, type SavedForm } from '@/hooks/form/useSavedForm';
import { withRule } from './field-rule';
import { DONOR_RESOURCES as invalidate } from './useMyDonor';

const pauseInput = z.object({ pausedUntil: calendarDate });
const restInput = donorFields.pick({ restDays: true });

export function usePauseForm(donor: OwnDonor, onSaved: () => void): SavedForm<typeof pauseInput> {
  return useSavedForm({
    schema: pauseInput.extend({
      pausedUntil: withRule(calendarDate, (date) => pauseProblem(date, donor.today)),
    }),
    defaults: { pausedUntil: donor.pausedUntil ?? '' },
    save: (values) => changeDonor(values),
    invalidate,
    onSaved,
  });
}

export function useRestForm(donor: OwnDonor, onSaved: () => void): SavedForm<typeof restInput> {
  return useSavedForm({
    schema: restInput,
    defaults: { restDays: String(donor.restDays) },
    save: (values) => changeDonor(values),
    invalidate,
    onSaved,
  });
}

/** Adds a donation, or corrects the one given. */
export function useDonationForm(
  donation: Donation | null,
  today: CalendarDate,
  onSaved: () => void,
): SavedForm<typeof donationInput> {
  return useSavedForm({
    schema: donationInput.extend({ date: withRule(calendarDate, (date) => donationProblem(date, today)) }),
    defaults: { date: donation?.date ?? '' },
    save: ({ date }) => (donation ? correctDonation(donation.id, date) : addDonation(date)),
    invalidate,
    onSaved,
  });
}
