import { type ComponentType, createContext, type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { makeStyles } from '@/theme/makeStyles';
import { largestScale, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Locked } from './Locked';

export interface TextBoxProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Inside a sheet on a phone, the input is one that makes the sheet rise with the keyboard. */
export const TextInputKind = createContext<ComponentType<TextInputProps>>(TextInput);

/** The bordered box to type in, red while it has the focus. */
export function TextBox({
  label,
  icon,
  invalid,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const styles = useBoxStyles();
  const { colors, scheme } = useTheme();
  const kind = { Input: use(TextInputKind) };
  const locked = use(Locked);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, invalid && styles.invalid, focused && styles.focused]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={focused || invalid ? 'red' : 'faint'} />
        </View>
      )}
      <kind.Input
        aria-label={label}
        aria-invalid={invalid}
        readOnly={locked}
        placeholderTextColor={colors.faint}
        cursorColor={colors.red}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={largestScale(typeScale.large.fontSize)}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export const useBoxStyles = makeStyles(({ colors, tones, radius, space, size }) => ({
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
    paddingStart: space.card,
    paddingEnd: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.red, boxShadow: `0 0 0 3px ${tones.red.border}` },
  invalid: { borderColor: colors.red },
  icon: { alignSelf: 'flex-start', height: size.input - 2, justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.input - 2,
    paddingStart: 0,
    paddingEnd: space.cards,
    fontSize: typeScale.large.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingTop: 15, paddingBottom: 15, textAlignVertical: 'top' },
}));
