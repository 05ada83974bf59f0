import type { InterestState, JobDetail } from '@community/domain/jobs';
import { contactLinkOf } from '@community/domain/posts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInterest, useInterestActions, useSaveInterest } from '@/hooks/jobs/useInterests';
import { isWholeJob, type KeptJob } from '@/hooks/jobs/useJobs';
import { copyText } from '@/platform/clipboard';
import { openLink } from '@/platform/open-link';

/** Opens or copies the job's contact and records an interest. The member sends the application herself. */
export function ApplyButton({ job }: { job: KeptJob }): ReactNode {
  const { t } = useTranslation('jobs');
  const [open, setOpen] = useState(false);
  const { data: interest } = useInterest(job.id);
  return (
    <Column>
      {interest?.interested && (
        <Text variant="meta" color="muted" center>
          {t(interest.shared ? 'interests.shared' : 'apply.saved')}
        </Text>
      )}
      <Button
        icon="send-outline"
        label={t('apply.button')}
        disabled={!isWholeJob(job)}
        onPress={() => setOpen(true)}
      />
      {open && isWholeJob(job) && <ApplySheet job={job} interest={interest} onClose={() => setOpen(false)} />}
    </Column>
  );
}

function ApplySheet({
  job,
  interest,
  onClose,
}: {
  job: JobDetail;
  interest?: InterestState;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('jobs');
  const [choice, setChoice] = useState<boolean>();
  const share = choice ?? interest?.shared;
  const { takeBack } = useInterestActions(job.id);
  // A share that stands ends with the switch, even if she then only closes the sheet.
  const choose = (on: boolean): void => (!on && interest?.shared ? takeBack.run() : setChoice(on));
  const save = useSaveInterest(job.id, onClose);
  const link = contactLinkOf(job.applyContact, job.country);
  // The contact is used within the tap, as browsers demand, and so does not wait for the server.
  const apply = (address: string | null): void => {
    save.run(share);
    void (address ? openLink(address) : copyText(job.applyContact));
  };
  const buttons = (
    <Column>
      {!!link && (
        <Button
          icon="open-outline"
          label={t('apply.open')}
          disabled={save.running}
          onPress={() => apply(link)}
        />
      )}
      <Button
        icon="copy-outline"
        variant={link ? 'secondary' : 'primary'}
        label={t('apply.copy')}
        disabled={save.running}
        onPress={() => apply(null)}
      />
    </Column>
  );
  return (
    <Sheet open onClose={onClose} title={t('apply.button')} subtitle={t('apply.intro')} footer={buttons}>
      <Card>
        <Text variant="strong" selectable>
          {job.applyContact}
        </Text>
      </Card>
      {interest?.canShare && (
        <RowGroup>
          <SwitchRow
            label={t('apply.share')}
            detail={t('apply.shareDetail', { name: job.owner.displayName })}
            value={share ?? false}
            disabled={takeBack.running}
            onChange={choose}
          />
        </RowGroup>
      )}
      <Text variant="meta" color="muted">
        {t('apply.private')}
      </Text>
    </Sheet>
  );
}
