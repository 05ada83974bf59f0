import { withRules } from '@community/domain/core';
import { currencyOf, parseAmount } from '@community/domain/money';
import {
  expectedSalary,
  seekerChanges,
  seekerInput,
  seekerProblems,
  type OwnSeeker,
  type SeekerChanges,
} from '@community/domain/seekers';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { changeSeeker, createSeeker } from '@/api/seeker';
import { useSavedForm, type SavedForm } from '@/hooks/form/useSavedForm';
import { useMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';
import { SEEKER_RESOURCES as invalidate, useShowSeeker } from './useMySeeker';

export type SeekerField = keyof SeekerChanges;

const firstPass = withRules(seekerInput, seekerProblems);
const sectionInput = withRules(seekerChanges, seekerProblems);
const salaryInput = withRules(
  expectedSalary.extend({ amount: z.string().trim(), salaryVisible: z.boolean() }),
  ({ amount }) => ({ amount: amount !== '' && parseAmount(amount, 0).problem }),
);

export function useFirstPassForm(): SavedForm<typeof firstPass> {
  const { t } = useTranslation('seeker');
  const show = useShowSeeker();
  return useSavedForm({
    schema: firstPass,
    defaults: {
      categories: [],
      types: [],
      experienceYears: '0',
      skills: [],
      availability: 'now',
      availableFrom: '',
      visible: false,
    },
    draftKey: 'seeker',
    save: createSeeker,
    invalidate,
    success: t('start.done'),
    onSaved: (seeker) => {
      show(seeker);
      router.dismissTo('/seeker');
    },
  });
}

function useAfterEdit(): { invalidate: string[]; success: string; onSaved: (seeker: OwnSeeker) => void } {
  const { t } = useTranslation();
  const show = useShowSeeker();
  const onSaved = (seeker: OwnSeeker): void => {
    show(seeker);
    goBack('/seeker');
  };
  return { invalidate, success: t('saved'), onSaved };
}

/** A form for some of the profile's fields. It sends only those that she changed. */
export function useSectionForm(
  seeker: OwnSeeker,
  fields: readonly SeekerField[],
): SavedForm<typeof sectionInput> {
  const typed = {
    ...seeker,
    experienceYears: String(seeker.experienceYears),
    availableFrom: seeker.availableFrom ?? '',
    certificates: seeker.certificates.map((one) => ({ ...one, year: String(one.year ?? '') })),
  };
  return useSavedForm({
    schema: sectionInput,
    defaults: Object.fromEntries(fields.map((name) => [name, typed[name]])),
    draftKey: `seeker:${fields.join()}`,
    save: (_values, { changed }) => changeSeeker(changed),
    ...useAfterEdit(),
  });
}

/** An empty amount removes the salary. */
export function useSalaryForm({ salary, salaryVisible }: OwnSeeker): SavedForm<typeof salaryInput> {
  const { country } = useMe();
  return useSavedForm({
    schema: salaryInput,
    defaults: {
      currency: currencyOf(country),
      period: 'month',
      ...salary,
      amount: String(salary?.amount ?? ''),
      salaryVisible,
    },
    draftKey: 'seeker:salary',
    save: ({ amount: typed, currency, period }, { changed }) => {
      const { amount } = parseAmount(typed, 0);
      return changeSeeker({
        salary: amount ? { amount, currency, period } : null,
        salaryVisible: changed.salaryVisible,
      });
    },
    ...useAfterEdit(),
  });
}
