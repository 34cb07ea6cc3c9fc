import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, Field, radii, Text, useTheme, type FieldProps } from '@/ui';

export const CODE_LENGTH = 6;

interface CellRowProps {
  code: string;
  variant: 'display' | 'input' | 'invalid';
  activeIndex?: number;
}

function CellRow({ code, variant, activeIndex }: CellRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View key={index} style={[styles.cell, styles[variant], index === activeIndex && styles.active]}>
          <Text variant="figure" color={variant === 'display' ? 'primary' : 'text'} maxFontSizeMultiplier={1}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Shows a code with one tile for each character. A screen reader spells it out after `label`. */
export function CodeCells({ code, label }: { code: string; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}: ${[...code].join(' ')}`}>
      <CellRow code={code} variant="display" />
    </View>
  );
}

export interface CodeFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
}

/** One invisible input over the tiles, so that pasting, autofill and screen readers see a single field. */
export function CodeField({ label, error, hint, ...inputProps }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = inputProps;
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <CellRow
          code={value}
          variant={error === undefined ? 'input' : 'invalid'}
          activeIndex={isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined}
        />
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          caretHidden
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.hiddenInput]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  display: { borderColor: tones.primary.soft, backgroundColor: tones.primary.soft },
  input: { borderColor: colors.border, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger, backgroundColor: colors.surface },
  active: { borderWidth: 2, borderColor: colors.primary },
  // iOS sends no touches to a view whose opacity is below 0.01.
  // Tiny text makes a tap put the caret at its end.
  hiddenInput: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
