import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { type Suggest, useSuggestions } from '@/hooks/form/useSuggestions';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  suggest?: Suggest;
}

/** Free text, with suggestions under it while the member types. */
export function SuggestInput({ suggest, value, onChangeText, children, ...props }: Props): ReactNode {
  const [typing, setTyping] = useState(false);
  const found = useSuggestions(suggest, typing ? value : '').filter((text) => text !== value);
  const change = (text: string, typed: boolean): void => {
    setTyping(typed);
    onChangeText(text);
  };
  return (
    <Input autoCorrect={false} {...props} value={value} onChangeText={(text) => change(text, true)}>
      <Suggestions texts={found} onPick={(text) => change(text, false)} />
      {children}
    </Input>
  );
}

export function Suggestions({
  texts,
  onPick,
}: {
  texts: readonly string[];
  onPick: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  if (texts.length === 0) return null;
  return (
    <ChipRow role="group" aria-label={t('suggestions')}>
      {texts.map((text) => (
        <Chip key={text} label={text} onPress={() => onPick(text)} />
      ))}
    </ChipRow>
  );
}
