import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { getFieldErrorMessages } from '@/core/api';
import { getTranslator, useTranslation } from '@/core/i18n';
import {
  Banner,
  brandColors,
  Button,
  createStyles,
  FormTextField,
  spacing,
  SubmitButton,
  Text,
  useFormSubmit,
  useZodForm,
} from '@/ui';

import { PasskeySignInButton } from './passkey-sign-in-button';
import { KEYBOARD_OFFSET } from './step-screen';
import { useSendCode, type SentCode } from './use-email-code';
import { WelcomeHero } from './welcome-hero';

// Only the outline is checked here: z.email() rejects a domain with an umlaut, which the server accepts.
const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => getTranslator('auth')('welcome.invalidEmail') }),
});

interface EmailStepProps {
  defaultEmail: string;
  onSent: (sentCode: SentCode) => void;
}

export function EmailStep({ defaultEmail, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { invited } = useLocalSearchParams<{ invited?: string }>();
  const sendCode = useSendCode();
  const form = useZodForm(emailSchema, { email: defaultEmail });
  const submit = useFormSubmit({
    form,
    onSubmit: ({ email }) => submitEmail(email),
    onSaved: () => undefined,
  });

  async function submitEmail(email: string): Promise<void> {
    try {
      onSent(await sendCode(email));
    } catch (error) {
      if (!getFieldErrorMessages(error).email) {
        throw error;
      }
      form.setError('email', { message: t('welcome.invalidEmail') });
    }
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Text role="heading" aria-level={2} variant="heading">
            {t('welcome.title')}
          </Text>
          {invited && <Banner tone="primary" icon={UsersThreeIcon} message={t('welcome.invited')} />}
          <FormTextField
            control={form.control}
            name="email"
            label={t('welcome.email')}
            placeholder={t('welcome.emailPlaceholder')}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            keyboardType="email-address"
            returnKeyType="send"
            onSubmitEditing={submit.submitForm}
          />
          <SubmitButton submit={submit} label={t('welcome.sendCode')} />
          <PasskeySignInButton />
          <Button
            variant="plain"
            size="small"
            label={t('welcome.privacy')}
            onPress={() => router.push('/privacy')}
          />
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  form: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.xxl },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: brandColors.forest,
  },
}));
