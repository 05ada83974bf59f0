import { addDays, todayIn, withRules } from '@community/domain/core';
import {
  jobInput,
  jobProblems,
  MAX_JOB_DAYS,
  salaryIsReversed,
  type JobDetail,
} from '@community/domain/jobs';
import { rule } from '@community/domain/messages';
import { currencyOf } from '@community/domain/money';
import { router } from 'expo-router';
import { changeJob, postJob } from '@/api/jobs';
import { useSavedForm, type SavedForm } from '@/hooks/form/useSavedForm';
import { useMe } from '@/hooks/session/useMe';
import { goBack } from '@/platform/go-back';

const USUAL_DAYS = 30;

/** A reversed salary is named at once, also while other fields are still empty. */
const formFields = jobInput.refine((job) => !salaryIsReversed(job), {
  path: ['salaryMax'],
  error: rule('jobs.salaryOrder'),
  when: () => true,
});

interface JobForm {
  form: SavedForm<typeof jobInput>;
  expiry: { min: string; max: string };
}

export function useJobForm(job?: JobDetail): JobForm {
  const me = useMe();
  const zone = job?.timeZone ?? me.timeZone;
  const today = todayIn(zone, new Date());
  const postedOn = job ? todayIn(zone, new Date(job.createdAt)) : today;
  const country = job?.country ?? me.country;
  const form = useSavedForm({
    schema: withRules(formFields, (values) =>
      jobProblems(values, { today, postedOn, savedExpiry: job?.expiresAt }),
    ),
    defaults: {
      title: job?.title ?? '',
      company: job?.company ?? '',
      category: job?.category ?? null,
      type: job?.type ?? 'fullTime',
      minExperience: String(job?.minExperience ?? 0),
      remote: job ? job.remote && job.type !== 'remote' : false,
      country,
      city: job?.city ?? '',
      salaryMin: String(job?.salaryMin ?? ''),
      salaryMax: String(job?.salaryMax ?? ''),
      currency: job?.currency ?? currencyOf(country),
      salaryPeriod: job?.salaryPeriod ?? 'month',
      description: job?.description ?? '',
      applyContact: job?.applyContact ?? '',
      expiresAt: job?.expiresAt ?? addDays(today, USUAL_DAYS),
    },
    draftKey: job ? `job:${job.id}` : 'job',
    // A job with no salary has no saved currency, so the one on show always goes along.
    save: (values, { idempotencyKey, changed }) =>
      job ? changeJob(job.id, { ...changed, currency: values.currency }) : postJob(values, idempotencyKey),
    invalidate: ['jobs'],
    onSaved: ({ id }) => (job ? goBack(`/jobs/${id}`) : router.replace(`/jobs/${id}`)),
  });
  return { form, expiry: { min: today, max: addDays(postedOn, MAX_JOB_DAYS) } };
}
