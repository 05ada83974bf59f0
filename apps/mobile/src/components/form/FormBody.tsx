import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Note } from '@/components/ui/Note';
import type { FormHandle } from '@/hooks/form/useSavedForm';
import { space } from '@/theme/tokens';
import { WrongFields } from './FieldShell';

/** Kept in view above the first error. */
const HEADROOM = 120;

interface Props<In extends FieldValues, Out> {
  form: FormHandle<In, Out>;
  scrollRef?: RefObject<ScrollView | null>;
  /** False where the remark about a restored draft would be out of place. */
  mentionDraft?: boolean;
  children: ReactNode;
}

/** The fields, once the draft has been read. After a failed attempt it scrolls to the first error. */
export function FormBody<In extends FieldValues, Out>({
  form,
  scrollRef,
  mentionDraft = true,
  children,
}: Props<In, Out>): ReactNode {
  const { t } = useTranslation();
  const body = useRef<View>(null);
  const [wrong] = useState(() => new Set<View>());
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
        <View ref={body} collapsable={false} style={styles.body}>
          {mentionDraft && draft.status === 'restored' && (
            <Note icon="document-text-outline" action={{ label: t('discardDraft'), onPress: draft.discard }}>
              {t('draftRestored')}
            </Note>
          )}
          {children}
        </View>
      </WrongFields>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ body: { gap: space.fields } });
