import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text, type Icon } from '../components';
import { useTheme } from '../theme';

import { Field, useFieldStyles, type FieldProps } from './field';

export interface TextFieldProps extends Omit<FieldProps, 'focusRef'>, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: Icon;
  /** A unit after the text, such as "kg". */
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  isOptional,
  isLabelHidden,
  style,
  icon: LeadingIcon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, error, hint, isOptional, isLabelHidden, style }}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.activeBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {LeadingIcon && <LeadingIcon color={colors.muted} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.value,
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
        />
        {suffix !== undefined && <Text color="muted">{suffix}</Text>}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus.
  input: { paddingHorizontal: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 92, maxHeight: 160, textAlignVertical: 'top' },
});
