import { Picker } from '@react-native-picker/picker';
import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { createStyles, fonts, sizes, useTheme } from '../theme';

import { Field, FieldRow, useFieldStyles, type FieldProps } from './field';
import { ValueButton } from './value-button';

export interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a long list of options. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isInvalid = fieldProps.error !== undefined;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  // iOS draws the picker as an inline wheel; Android opens its own list when the picker is tapped.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index]?.value ?? value)}
      itemStyle={{ color: colors.text, fontFamily: fonts.body, fontSize: 18 }}
      dropdownIconColor={colors.text}
      style={!isWheel && styles.dropdown}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <Field {...fieldProps} isExpanded={isWheelOpen}>
        <FieldRow>
          <ValueButton
            label={fieldProps.label}
            text={selectedLabel}
            icon={CaretUpDownIcon}
            isExpanded={isWheelOpen}
            isInvalid={isInvalid}
            onPress={() => setIsWheelOpen(!isWheelOpen)}
          />
        </FieldRow>
        {isWheelOpen && <View style={fieldStyles.panel}>{picker}</View>}
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, styles.dropdownBox, isInvalid && fieldStyles.invalidBox]}>{picker}</View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dropdownBox: { paddingHorizontal: 10 },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
  },
}));
