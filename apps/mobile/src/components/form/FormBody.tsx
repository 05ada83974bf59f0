import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Locked } from '@/components/ui/Locked';
import { Note } from '@/components/ui/Note';
import type { FormHandle } from '@/hooks/form/useSavedForm';
import { useOnline } from '@/hooks/session/useOnline';
import { space } from '@/theme/tokens';
import { WrongFields } from './FieldShell';

/** Kept in view above the first error. */
const HEADROOM = 120;

interface Props<In extends FieldValues, Out> {
  form: FormHandle<In, Out>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The fields, once the draft has been read, and locked while offline. A failed attempt scrolls to the first error. */
export function FormBody<In extends FieldValues, Out>({
  form,
  scrollRef,
  children,
}: Props<In, Out>): ReactNode {
  const { t } = useTranslation();
  const body = useRef<View>(null);
  const [wrong] = useState(() => new Set<View>());
  const locked = !useOnline();
  const { faults, draft } = form;

  useEffect(() => {
    if (faults.length === 0 || !scrollRef) return;
    const frame = requestAnimationFrame(() => {
      let highest = Infinity;
      const reveal = (_x: number, y: number): void => {
        highest = Math.min(highest, y);
        scrollRef.current?.scrollTo({ y: Math.max(0, highest - HEADROOM), animated: false });
      };
      for (const field of wrong) if (body.current) field.measureLayout(body.current, reveal);
    });
    return () => cancelAnimationFrame(frame);
  }, [faults, scrollRef, wrong]);

  if (draft.status === 'reading') return null;
  return (
    <FormProvider {...form}>
      <WrongFields value={wrong}>
        <View
          ref={body}
          collapsable={false}
          aria-disabled={locked}
          style={[styles.body, locked && styles.locked]}
        >
          <Locked value={locked}>
            {draft.status === 'restored' && (
              <Note
                icon="document-text-outline"
                action={{ label: t('discardDraft'), onPress: draft.discard }}
              >
                {t('draftRestored')}
              </Note>
            )}
            {children}
          </Locked>
        </View>
      </WrongFields>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ body: { gap: space.fields }, locked: { opacity: 0.6 } });
