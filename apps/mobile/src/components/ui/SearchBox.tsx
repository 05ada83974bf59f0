import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '@/hooks/ui/useEvent';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

const PAUSE_MS = 250;

interface Props {
  value: string;
  /** Called after a pause in typing, and at once on Enter or Clear. */
  onChange: (value: string) => void;
  label: string;
  placeholder?: string;
}

export function SearchBox({ value, onChange, label, placeholder = label }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value);
  const [sent, setSent] = useState(value);
  const [given, setGiven] = useState(value);
  if (value !== given) {
    setGiven(value);
    // Our own text coming back must not undo what was typed since.
    if (value.trim() !== sent.trim()) {
      setTyped(value);
      setSent(value);
    }
  }

  const send = (text: string): void => {
    setTyped(text);
    setSent(text);
    onChange(text);
  };
  const sendTyped = useEvent(() => send(typed));
  useEffect(() => {
    if (typed === sent) return;
    const timer = setTimeout(sendTyped, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, sent, sendTyped]);

  return (
    <TextBox
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={placeholder}
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={() => send(typed)}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        !!typed && <IconButton plain icon="close-circle" label={t('clear')} onPress={() => send('')} />
      }
    />
  );
}
