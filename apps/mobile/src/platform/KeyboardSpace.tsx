import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** Padding at the foot that the keyboard may cover, such as the home bar's. */
  spare: number;
}

function watchKeyboard(onChange: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

/** Keeps a full-screen view's content above the keyboard. Android is edge to edge, so its window does not shrink. */
export function KeyboardSpace({ spare, ...view }: Props): ReactNode {
  const open = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  // Android reports a closed keyboard as standing the system bars' height above the foot, which would leave a gap.
  const enabled = open || Platform.OS !== 'android';
  return (
    <KeyboardAvoidingView behavior="padding" enabled={enabled} keyboardVerticalOffset={-spare} {...view} />
  );
}
