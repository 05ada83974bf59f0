import { REPORT_REASONS, type ReportTarget } from '@community/domain/trust';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { useReportForm } from '@/hooks/trust/useReportForm';

/** The flag in a detail screen's top bar. Leave it out for the item's owner. */
export function ReportAction(target: ReportTarget): ReactNode {
  const { t } = useTranslation('trust');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="flag-outline" label={t('report.action')} onPress={() => setOpen(true)} />
      {open && <ReportSheet target={target} onClose={() => setOpen(false)} />}
    </>
  );
}

function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation('trust');
  const form = useReportForm(target, onClose);
  const aboutBlood =
    target.targetType === 'user' || target.targetType === 'request' || target.targetType === 'listing';
  const reasons = REPORT_REASONS.filter((reason) => aboutBlood || reason !== 'sellingBlood');
  return (
    <FormSheet
      form={form}
      title={t(`report.title.${target.targetType}`)}
      subtitle={t('report.anonymous')}
      submitLabel={t('report.send')}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={reasons.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
      />
      <TextField control={form.control} name="details" label={t('report.details')} optional multiline />
    </FormSheet>
  );
}
