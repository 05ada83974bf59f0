import { BLOOD_GROUPS, bloodGroupLabel, type BloodGroup } from '@community/domain/blood';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/theme/makeStyles';

const ROWS = [BLOOD_GROUPS.slice(0, 4), BLOOD_GROUPS.slice(4)];

interface Props {
  /** Names the grid for screen readers. */
  label: string;
  value: BloodGroup | null | undefined;
  onChange: (group: BloodGroup) => void;
}

/** The eight groups as squares. In a form, use `BloodGroupField`. */
export function BloodGroupGrid({ label, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const square = (group: BloodGroup): ReactNode => (
    <Touchable
      key={group}
      role="radio"
      aria-label={bloodGroupLabel(group)}
      aria-checked={group === value}
      feedback="choice"
      onPress={() => onChange(group)}
      style={[styles.square, group === value && styles.chosen]}
    >
      <Text
        variant="heading"
        color={group === value ? 'onRed' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {bloodGroupLabel(group)}
      </Text>
    </Touchable>
  );
  return (
    <Column role="radiogroup" aria-label={label}>
      {ROWS.map((groups) => (
        <Row key={groups[0]} gap="cards">
          {groups.map(square)}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, tones, radius }) => ({
  square: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.red, backgroundColor: colors.red },
}));
