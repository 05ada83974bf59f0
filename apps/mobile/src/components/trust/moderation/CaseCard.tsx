import { REPORT_REASONS, type ReviewCase, type Verdict, VERDICTS } from '@community/domain/trust';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextAction } from '@/components/ui/TextAction';
import { relativeText } from '@/config/format';
import { TARGET_ICONS, verdictLabel } from './wording';

const SHORT_TEXT = 240;

interface Props {
  item: ReviewCase;
  onChoose: (verdict: Verdict) => void;
}

export function CaseCard({ item, onChoose }: Props): ReactNode {
  const { t } = useTranslation('trust');
  const urgent = item.targetType === 'request';
  const verdicts = VERDICTS.filter((verdict) => verdict !== 'remove' || item.targetType !== 'user');
  const state = item.deleted ? 'deleted' : item.hidden ? 'hidden' : 'showing';
  const facts = [t(`moderation.types.${item.targetType}`), item.ownerName, relativeText(item.openedAt)];
  return (
    <ListCard
      title={item.title}
      subtitle={facts.filter((fact) => fact !== item.title).join(' · ')}
      icon={TARGET_ICONS[item.targetType]}
      tone={urgent ? 'red' : 'neutral'}
      stripe={urgent ? 'red' : undefined}
      trailing={<Pill label={t(`moderation.${state}`)} tone={state === 'hidden' ? 'warning' : 'neutral'} />}
      actions={verdicts.map((verdict) => (
        <Button
          key={verdict}
          small
          grow
          variant={verdict === 'restore' ? 'success' : 'tinted'}
          label={verdictLabel(item, verdict)}
          accessibilityLabel={`${verdictLabel(item, verdict)}: ${item.title}`}
          onPress={() => onChoose(verdict)}
        />
      ))}
    >
      <LongText text={item.text} />
      {!!item.editedTo && (
        <Note title={t('moderation.edited')}>
          <LongText text={item.editedTo} />
        </Note>
      )}
      <Divider />
      <Complaints item={item} />
    </ListCard>
  );
}

function LongText({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  // Kept by its text, since the list reuses a card for other cases.
  const [opened, setOpened] = useState('');
  const cut = text.length > SHORT_TEXT && opened !== text;
  return (
    <>
      <Text selectable>{cut ? `${text.slice(0, SHORT_TEXT)}…` : text}</Text>
      {cut && <TextAction label={t('showMore')} onPress={() => setOpened(text)} />}
    </>
  );
}

function Complaints({ item }: { item: ReviewCase }): ReactNode {
  const { t } = useTranslation('trust');
  return (
    <>
      <Text variant="strong">{t('moderation.reports', { count: item.reportCount })}</Text>
      {item.reports.map(({ reason, details }, index) => {
        const listed = REPORT_REASONS.find((known) => known === reason);
        return (
          <Text key={index} variant="meta" color="muted">
            {[listed ? t(`report.reasons.${listed}`) : reason, details].filter(Boolean).join(': ')}
          </Text>
        );
      })}
    </>
  );
}
