import { type ReactNode, useEffect, useRef } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Row } from '@/components/ui/Layout';
import { Screen, type ScreenProps, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TwoToneTitle } from '@/components/ui/TwoToneTitle';
import { useSteps } from '@/hooks/form/useSteps';
import { useOnline } from '@/hooks/session/useOnline';
import { moveFocus } from '@/platform/focus';
import { PageTitle } from '@/platform/PageTitle';
import { makeStyles } from '@/theme/makeStyles';
import { FormBody } from './FormBody';
import { ConnectNote, SubmitBar, type SubmitProps } from './SubmitBar';

export interface Step<In extends FieldValues = FieldValues> {
  eyebrow: string;
  title: string;
  intro?: string;
  /** Checked before the next step opens. */
  fields: readonly FieldPath<In>[];
  content: ReactNode;
}

interface Props<In extends FieldValues, Out> extends SubmitProps<In, Out>, Pick<ScreenProps, 'back'> {
  steps: readonly Step<NoInfer<In>>[];
}

/** A form in steps, each of which keeps its input. */
export function SteppedForm<In extends FieldValues, Out>({
  steps,
  back,
  ...submit
}: Props<In, Out>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const scrollRef = useRef<ScrollView>(null);
  const { index, next, previous } = useSteps(submit.form, steps);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [index]);
  const step = steps[index];

  const header = (
    <TopBar back={back} onBack={previous}>
      <Progress step={index + 1} total={steps.length} />
    </TopBar>
  );
  const onward = (
    <>
      <ConnectNote />
      <Button label={t('next')} disabled={!online} onPress={next} />
    </>
  );
  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={index < steps.length - 1 ? onward : <SubmitBar {...submit} />}
    >
      <FormBody form={submit.form} scrollRef={scrollRef}>
        {step && (
          <FadeIn key={index} style={styles.step}>
            <Heading {...step} />
            {step.content}
          </FadeIn>
        )}
      </FormBody>
    </Screen>
  );
}

/** Takes the focus when its step opens, so that the keyboard and a screen reader start at the top. */
function Heading({ eyebrow, title, intro }: Pick<Step, 'eyebrow' | 'title' | 'intro'>): ReactNode {
  const heading = useRef<View>(null);
  useEffect(() => void (heading.current && moveFocus(heading.current)), []);
  return (
    <View ref={heading} accessible tabIndex={-1} style={useStyles().heading}>
      <Text variant="label" color="red">
        {eyebrow}
      </Text>
      <PageTitle>{title}</PageTitle>
      <TwoToneTitle>{title}</TwoToneTitle>
      {!!intro && <Text color="muted">{intro}</Text>}
    </View>
  );
}

function Progress({ step, total }: { step: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('stepOf', { step, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={step}
      gap="md"
    >
      <Row grow gap="xs">
        {Array.from({ length: total }, (_, at) => (
          <View key={at} style={[styles.segment, at < step && styles.reached]} />
        ))}
      </Row>
      <Text variant="strong" color="muted">
        {t('step', { step, total })}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  step: { gap: space.fields },
  heading: { gap: space.xs, marginBottom: space.xs, outlineStyle: 'solid', outlineWidth: 0 },
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: tones.neutral.border },
  reached: { backgroundColor: colors.red },
}));
