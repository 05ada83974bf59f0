import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { type FieldProps, useField } from '@/hooks/form/useField';
import { type Suggest, useSuggestions } from '@/hooks/form/useSuggestions';
import { Input } from './Input';
import { Suggestions } from './SuggestInput';

interface Props<In extends FieldValues, Out> extends FieldProps<In, Out> {
  suggest?: Suggest;
  max?: number;
  icon?: IconName;
  placeholder?: string;
}

const isNew = (tags: readonly string[], text: string): boolean =>
  !!text && !tags.some((tag) => tag.toLowerCase() === text.toLowerCase());

/** A list of short texts. What is still in the box already counts as the last one, so that saving loses nothing. */
export function TagsField<In extends FieldValues, Out>({
  control,
  name,
  suggest,
  max = Infinity,
  hint,
  ...props
}: Props<In, Out>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField<string[], In, Out>({ control, name });
  const [box, setBox] = useState({ text: '', counted: false });
  const all = value ?? [];
  const typed = box.text.trim();
  const tags = box.counted && all[all.length - 1] === typed ? all.slice(0, -1) : all;
  const found = useSuggestions(suggest, typed).filter((text) => isNew(tags, text));

  const update = (chosen: string[], text: string): void => {
    const counted = isNew(chosen, text.trim());
    setBox({ text, counted });
    onChange(counted ? [...chosen, text.trim()] : chosen);
  };
  const add = (texts: string[], rest = ''): void =>
    update(
      texts
        .map((text) => text.trim())
        .reduce((list, text) => (isNew(list, text) ? [...list, text] : list), tags),
      rest,
    );
  const type = (text: string): void => {
    const parts = text.split(/[,،，\n]/);
    add(parts.slice(0, -1), parts[parts.length - 1]);
  };

  return (
    <Input
      {...props}
      ref={focusRef}
      value={box.text}
      onChangeText={type}
      onSubmitEditing={() => add([typed])}
      blurOnSubmit={false}
      autoCorrect={false}
      error={error}
      hint={tags.length >= max && !error ? t('tagLimit', { max }) : hint}
      trailing={
        !!typed && (
          <IconButton
            icon="add"
            tone="red"
            label={t('addItem', { name: typed })}
            onPress={() => add([typed])}
          />
        )
      }
    >
      <Suggestions texts={found} onPick={(text) => add([text])} />
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              onRemove={() =>
                update(
                  tags.filter((other) => other !== tag),
                  box.text,
                )
              }
            />
          ))}
        </ChipRow>
      )}
    </Input>
  );
}
