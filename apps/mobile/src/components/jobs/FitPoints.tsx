import type { Fit } from '@community/domain/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const MAX_REASONS = 4;

/** The strongest reasons why a job and a seeker fit, and every shortfall, as told to her or to the poster. */
export function FitPoints({ fit, forPoster }: { fit: Fit; forPoster?: boolean }): ReactNode {
  const { t } = useTranslation('jobs');
  const context = forPoster ? 'poster' : undefined;
  const reasons = fit.reasons
    .slice(0, MAX_REASONS)
    .map((kind) => t(`fit.${kind}`, { context, skills: fit.skills.join(', ') }));
  const shortfalls = fit.shortfalls.map((kind) =>
    kind === 'experience'
      ? t(forPoster ? 'gap.theirs' : 'gap.mine', { count: fit.yearsAsked, has: fit.yearsHeld })
      : t(`gap.${kind}`, { context }),
  );
  return (
    <Column gap="xs">
      {reasons.map((text) => (
        <Point key={text} text={text} met />
      ))}
      {shortfalls.map((text) => (
        <Point key={text} text={text} />
      ))}
    </Column>
  );
}

function Point({ text, met }: { text: string; met?: boolean }): ReactNode {
  return (
    <Row>
      <Icon name={met ? 'checkmark-circle' : 'alert-circle'} size={16} color={met ? 'success' : 'warning'} />
      <Column grow>
        <Text variant="meta">{text}</Text>
      </Column>
    </Row>
  );
}
