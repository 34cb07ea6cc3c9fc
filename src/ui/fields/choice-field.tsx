import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, type ChipProps } from '../components';

import { Field, type FieldProps } from './field';

export interface Option<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'tone' | 'leading' | 'accessibilityLabel'
> {
  value: Value;
}

interface OptionListProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** Lets the chips share the whole width. */
  isStretched?: boolean;
}

export interface ChoiceFieldProps<Value> extends OptionListProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  isStretched = false,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipGroup role="radiogroup" aria-label={fieldProps.label}>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            {...chipProps}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            style={isStretched && styles.stretchedChip}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export interface MultiChoiceFieldProps<Value> extends OptionListProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  isStretched = false,
  ...fieldProps
}: MultiChoiceFieldProps<Value>): ReactElement {
  function toggleValue(toggled: Value): void {
    onChange(
      value.includes(toggled) ? value.filter((selected) => selected !== toggled) : [...value, toggled],
    );
  }

  return (
    <Field {...fieldProps}>
      <ChipGroup role="group" aria-label={fieldProps.label}>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            {...chipProps}
            role="checkbox"
            isSelected={value.includes(optionValue)}
            onPress={() => toggleValue(optionValue)}
            style={isStretched && styles.stretchedChip}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({ stretchedChip: { flexGrow: 1 } });
