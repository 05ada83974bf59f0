import { fold } from '@community/domain/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Option } from '@/components/ui/Chip';
import type { ChoiceProps } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles } from '@/theme/makeStyles';

const SEARCH_FROM = 9;
const MAX_SHOWN = 60;

interface Props<V> extends ChoiceProps<V> {
  search?: (text: string) => readonly Option<V>[];
}

/** The rows of a select sheet, with a search box when there are many. */
export function OptionList<V>({ label, options, value, onChange, search }: Props<V>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const byLabel = (typed: string): Option<V>[] =>
    options.filter((option) => fold(option.label).includes(fold(typed)));
  const found = text.trim() ? (search ?? byLabel)(text) : options;
  return (
    <>
      {searchable && (
        <TextBox
          role="searchbox"
          icon="search-outline"
          label={t('search')}
          placeholder={t('search')}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      )}
      <View role="radiogroup" aria-label={label} style={searchable && styles.steady}>
        {found.slice(0, MAX_SHOWN).map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {(found.length === 0 || found.length > MAX_SHOWN) && (
          <Text color="muted" center style={styles.remark}>
            {t(found.length === 0 ? 'noOptions' : 'typeForMore')}
          </Text>
        )}
      </View>
    </>
  );
}

function OptionRow({
  option,
  chosen,
  onPress,
}: {
  option: Option<unknown>;
  chosen: boolean;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={chosen}
      feedback="choice"
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {option.icon && <Icon name={option.icon} color={chosen ? 'red' : 'muted'} />}
      <Text variant="large" color={chosen ? 'red' : 'text'} style={styles.label}>
        {option.label}
      </Text>
      {chosen && <Icon name="checkmark-circle" size={20} color="red" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones, radius, space }) => ({
  // Keeps the sheet from collapsing as the search narrows.
  steady: { minHeight: 288 },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    borderRadius: radius.tile,
  },
  chosen: { backgroundColor: tones.red.tint },
  label: { flex: 1 },
  remark: { padding: space.fields },
}));
