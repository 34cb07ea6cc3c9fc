import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useTranslation } from '@/core/i18n';
import { useServices } from '@/core/services';

import { Button, EmptyState } from '../components';
import { createStyles, spacing } from '../theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('ui');
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);
  return <FallbackScreen title={t('crash.title')} message={t('crash.message')} onLeave={retry} />;
}

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <FallbackScreen
      title={t('notFound.title')}
      message={t('notFound.message')}
      onLeave={() => router.dismissTo('/')}
    />
  );
}

function FallbackScreen({
  title,
  message,
  onLeave,
}: {
  title: string;
  message: string;
  onLeave: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState tone="other" title={title} message={message}>
        <Button label={t('crash.goHome')} onPress={onLeave} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingVertical: spacing.xxxl },
}));
