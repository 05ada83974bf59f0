import type { CallHours } from '@community/domain/donors';
import { CALL_MARKS, type CallMark } from '@community/domain/finder';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RevealContact } from '@/components/contact/RevealContact';
import { BlockAction } from '@/components/trust/BlockAction';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { relativeText } from '@/config/format';
import { useCallMark, type Markable } from '@/hooks/finder/useCallMarks';
import type { Tone } from '@/theme/themes';

const MARK_LOOKS: Record<CallMark, { icon: IconName; tone: Tone }> = {
  coming: { icon: 'walk-outline', tone: 'success' },
  noAnswer: { icon: 'time-outline', tone: 'warning' },
  rang: { icon: 'call-outline', tone: 'info' },
  cannot: { icon: 'close-circle-outline', tone: 'neutral' },
};

interface Props {
  donor: Markable & { callHours?: CallHours | null };
  action?: ReactNode;
}

/** The foot of a donor's card: her number, the searcher's private mark, and Block. */
export function DonorActions({ donor, action }: Props): ReactNode {
  const { t } = useTranslation('finder');
  const { marked, setMark, noteCall } = useCallMark(donor);
  const [marking, setMarking] = useState(false);
  const name = donor.displayName;
  const choose = (mark: CallMark | null): void => {
    setMarking(false);
    setMark(mark);
  };
  const call = (): void => {
    noteCall();
    setMarking(true);
  };
  return (
    <Column grow gap="sm">
      <RevealContact
        memberId={donor.id}
        name={name}
        phone={donor.hasPhone}
        callHours={donor.callHours}
        onCall={call}
      />
      {action}
      <Row gap="xs">
        <Column grow aria-live="polite">
          {marked ? (
            <Tag
              {...MARK_LOOKS[marked.mark]}
              label={`${t(`mark.${marked.mark}`)} · ${relativeText(marked.markedAt)}`}
            />
          ) : (
            <Text variant="meta" color="muted">
              {t(donor.hasPhone ? 'mark.none' : 'card.phoneHidden')}
            </Text>
          )}
        </Column>
        <IconButton
          icon={marking ? 'chevron-up' : 'create-outline'}
          label={t('mark.open', { name })}
          onPress={() => setMarking(!marking)}
        />
        <BlockAction userId={donor.id} name={name} />
      </Row>
      {marking && (
        <Column gap="sm">
          <Text variant="meta" color="muted">
            {t('mark.question')}
          </Text>
          <Row wrap role="group" aria-label={t('mark.open', { name })}>
            {CALL_MARKS.map((mark) => (
              <Button
                key={mark}
                small
                variant={mark === marked?.mark ? 'tinted' : 'secondary'}
                icon={MARK_LOOKS[mark].icon}
                label={t(`mark.${mark}`)}
                onPress={() => choose(mark)}
                style={styles.mark}
              />
            ))}
          </Row>
          {marked && <Button small variant="ghost" label={t('mark.remove')} onPress={() => choose(null)} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ mark: { flexGrow: 1, flexBasis: '40%' } });
