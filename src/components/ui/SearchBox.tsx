import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = { value: string; onChangeText: (text: string) => void };

export function SearchBox({ value, onChangeText }: Props): ReactNode {
  const { t } = useWords();
  const input = useRef<TextInput>(null);
  return (
    <InputBox
      inputRef={input}
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      returnKeyType="search"
      before={<Icon name="search" color="secondary" />}
      after={
        !!value && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { gap: spacing.sm, backgroundColor: colors.card } });
