import { bloodGroupLabel } from '@community/domain/blood';
import { daysBetween } from '@community/domain/core';
import type { OwnDonor } from '@community/domain/donors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { numberText } from '@/config/format';
import type { Tone } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';
import { DonorBadge } from '../DonorBadge';
import { STATUS_TONES, statusReason } from '../wording';

const SIZE = 112;
const STROKE = 8;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
/** The length of the ring during a pause, whose start is not kept. */
const PAUSE_SPAN_DAYS = 30;

/** Her status with its reason, and a ring that fills as her return comes nearer. */
export function StatusHero({ donor }: { donor: OwnDonor }): ReactNode {
  const { t } = useTranslation('donor');
  const { status, eligibleFrom, today, bloodGroup } = donor;
  const tone = STATUS_TONES[status];
  const daysLeft = status !== 'off' && eligibleFrom ? Math.max(0, daysBetween(today, eligibleFrom)) : 0;
  const span = status === 'resting' ? donor.restDays : PAUSE_SPAN_DAYS;
  return (
    <HeroCard tone={tone}>
      <Row gap="fields">
        <Ring tone={tone} filled={status === 'off' ? 0 : Math.max(0.01, 1 - daysLeft / span)}>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {daysLeft > 0 ? numberText(daysLeft) : bloodGroupLabel(bloodGroup)}
          </Text>
          {daysLeft > 0 && (
            <Text variant="meta" color="muted" maxFontSizeMultiplier={1.2}>
              {t('status.daysLeft', { count: daysLeft })}
            </Text>
          )}
        </Ring>
        <Column grow gap="xs" aria-live="polite">
          <DonorBadge group={bloodGroup} />
          <Text role="heading" variant="title" color={tone}>
            {t(`status.${status}`)}
          </Text>
          <Text color="muted">{statusReason(donor)}</Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function Ring({ tone, filled, children }: { tone: Tone; filled: number; children: ReactNode }): ReactNode {
  const { border, solid } = useTheme().tones[tone];
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={border} />
          {filled > 0 && (
            <Circle
              {...circle}
              stroke={solid}
              strokeLinecap="round"
              strokeDasharray={[ROUND * filled, ROUND]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
