import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { Text, type Icon } from '../components';
import { useIsLargeText, useTheme } from '../theme';

import { useFieldStyles } from './field';

export interface ValueButtonProps {
  label: string;
  text: string;
  icon: Icon;
  isPlaceholder?: boolean;
  isExpanded: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** A box that looks like a text field and opens a picker. */
export function ValueButton({
  label,
  text,
  icon: TrailingIcon,
  isPlaceholder = false,
  isExpanded,
  isInvalid,
  onPress,
}: ValueButtonProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [
        fieldStyles.box,
        styles.button,
        (isExpanded || pressed) && fieldStyles.activeBox,
        isInvalid && fieldStyles.invalidBox,
      ]}
    >
      <Text color={isPlaceholder ? 'muted' : 'text'} style={fieldStyles.value}>
        {text}
      </Text>
      {!isLargeText && <TrailingIcon color={colors.text} size={20} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
