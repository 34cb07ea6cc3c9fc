import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  navigateBack,
  StackScreen,
  useBottomBarHeight,
  useScreenPadding,
  type StackHeaderProps,
} from '../screens';
import { FOOTER_HEIGHT, ScreenFooter } from '../screens/screen-layout';
import { spacing } from '../theme';

import { SubmitButton } from './submit-button';
import { confirmDiscard, useFormSubmit, type FormSubmitOptions } from './use-form-submit';

const FOCUSED_FIELD_MARGIN = 56;

export interface FormScreenProps<Input extends FieldValues, Output>
  extends FormSubmitOptions<Input, Output>, StackHeaderProps {
  submitLabel?: string;
  /** Called after a successful submit. Navigates back by default. */
  onSaved?: () => void;
  banner?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onSaved,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const submit = useFormSubmit({
    form,
    onSubmit,
    onSaved: onSaved ?? (() => navigateBack(screenProps.fallbackHref)),
  });
  useBottomBarHeight(FOOTER_HEIGHT + spacing.md);

  usePreventRemove(submit.hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (
    <StackScreen {...screenProps} isScrollable={false}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_HEIGHT + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <FormProvider {...form}>{children}</FormProvider>
      </KeyboardAwareScrollView>
      {/* The keyboard covers the bottom inset, so the footer moves up by that much less. */}
      <KeyboardStickyView offset={{ opened: Math.max(insets.bottom - spacing.lg, 0) }}>
        <ScreenFooter>
          <SubmitButton submit={submit} label={submitLabel} />
        </ScreenFooter>
      </KeyboardStickyView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
