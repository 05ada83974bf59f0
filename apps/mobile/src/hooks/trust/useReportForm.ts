import { reportForm, type ReportTarget } from '@community/domain/trust';
import { useTranslation } from 'react-i18next';
import { sendReport } from '@/api/trust';
import { type SavedForm, useSavedForm } from '@/hooks/form/useSavedForm';
import { toast } from '@/platform/toast';

/** The server keeps one report for each member and item, so sending it twice is harmless. */
export function useReportForm(target: ReportTarget, onSent: () => void): SavedForm<typeof reportForm> {
  const { t } = useTranslation('trust');
  return useSavedForm({
    schema: reportForm,
    defaults: { details: '' },
    draftKey: `report:${target.targetId}`,
    save: (values) => sendReport({ ...target, ...values }),
    invalidate: ['moderation'],
    onSaved: () => {
      toast.success(t('report.sent'));
      onSent();
    },
  });
}
