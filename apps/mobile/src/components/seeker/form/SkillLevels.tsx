import { SKILL_LEVELS, skillKey, type OwnSeeker, type SkillLevel } from '@community/domain/seekers';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';

type Values = Pick<OwnSeeker, 'skills' | 'skillLevels'>;

/** A row for each skill in the form, to give it a level if she wants. */
export function SkillLevels(): ReactNode {
  const { t } = useTranslation('seeker');
  const skills = useWatch<Values, 'skills'>({ name: 'skills' });
  const { value: levels, onChange } = useController<Values, 'skillLevels'>({ name: 'skillLevels' }).field;
  const [rated, setRated] = useState<string | null>(null);
  if (skills.length === 0) return null;

  const byKey = new Map(levels.map(({ name, level }) => [skillKey(name), level]));
  const levelOf = (skill: string): SkillLevel | 'none' => byKey.get(skillKey(skill)) ?? 'none';
  const rate = (chosen: SkillLevel | 'none'): void => {
    const all = skills.map((name) => ({ name, level: name === rated ? chosen : levelOf(name) }));
    onChange(all.filter(({ level }) => level !== 'none'));
    setRated(null);
  };
  const options = (['none', ...SKILL_LEVELS] as const).map((value) => ({
    value,
    label: t(`level.${value}`),
  }));
  return (
    <Section title={t('field.levels')}>
      <RowGroup>
        {skills.map((skill) => (
          <LinkRow
            key={skill}
            label={skill}
            value={t(`level.${levelOf(skill)}`)}
            onPress={() => setRated(skill)}
          />
        ))}
      </RowGroup>
      {rated !== null && (
        <Sheet open title={rated} onClose={() => setRated(null)}>
          <ChoiceChips label={t('field.level')} options={options} value={levelOf(rated)} onChange={rate} />
        </Sheet>
      )}
    </Section>
  );
}
