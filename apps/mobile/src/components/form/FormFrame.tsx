import { type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { FormBody } from './FormBody';
import { SubmitBar, type SubmitProps } from './SubmitBar';

type Props<In extends FieldValues, Out> = SubmitProps<In, Out> &
  Pick<ScreenProps, 'title' | 'back' | 'onBack' | 'actions' | 'header' | 'children'>;

/** A form as a whole screen, with its button pinned above the keyboard. */
export function FormFrame<In extends FieldValues, Out>({
  form,
  submitLabel,
  disabled,
  children,
  ...screen
}: Props<In, Out>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Screen
      {...screen}
      scrollRef={scrollRef}
      footer={<SubmitBar form={form} submitLabel={submitLabel} disabled={disabled} />}
    >
      <FormBody form={form} scrollRef={scrollRef}>
        {children}
      </FormBody>
    </Screen>
  );
}
