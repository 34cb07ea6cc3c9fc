import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

import { RowGroup } from '../components';
import {
  ChoiceField,
  DateField,
  DateTimeField,
  PickerField,
  SwitchRow,
  TextField,
  TimeField,
  type ChoiceFieldProps,
  type DateFieldProps,
  type DateTimeFieldProps,
  type PickerFieldProps,
  type SwitchRowProps,
  type TextFieldProps,
  type TimeFieldProps,
} from '../fields';

interface Binding<Input extends FieldValues, Output> {
  /** May be omitted inside `FormSheet` and `FormScreen`, at the cost of an unchecked `name`. */
  control?: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

type BoundProps<Props, Input extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error' | 'ref' | 'focusRef'
> &
  Binding<Input, Output>;

function useBinding<Input extends FieldValues, Output>(
  binding: Binding<Input, Output>,
): {
  value: FieldPathValue<Input, FieldPath<Input>>;
  onChange: (value: unknown) => void;
  focusRef: RefCallBack;
  error: string | undefined;
} {
  const { field, fieldState } = useController(binding);
  return {
    focusRef: field.ref,
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Omit<TextFieldProps, 'onChangeText'>, Input, Output>): ReactElement {
  const { focusRef, onChange, ...binding } = useBinding({ control, name });
  return <TextField {...props} {...binding} ref={focusRef} onChangeText={onChange} />;
}

export function FormChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChoiceFieldProps<string | number>, Input, Output>): ReactElement {
  return <ChoiceField {...props} {...useBinding({ control, name })} />;
}

export function FormPickerField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<PickerFieldProps<string | number>, Input, Output>): ReactElement {
  return <PickerField {...props} {...useBinding({ control, name })} />;
}

export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Input, Output>): ReactElement {
  return <DateField {...props} {...useBinding({ control, name })} />;
}

export function FormTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TimeFieldProps, Input, Output>): ReactElement {
  return <TimeField {...props} {...useBinding({ control, name })} />;
}

export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateTimeFieldProps, Input, Output>): ReactElement {
  return <DateTimeField {...props} {...useBinding({ control, name })} />;
}

export function FormSwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SwitchRowProps, Input, Output>): ReactElement {
  const { value, onChange } = useBinding({ control, name });
  return (
    <RowGroup>
      <SwitchRow {...props} value={value} onChange={onChange} />
    </RowGroup>
  );
}
