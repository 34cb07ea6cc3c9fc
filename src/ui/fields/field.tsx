import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/core/i18n';

import { Text } from '../components';
import { createStyles, fonts, radii, sizes, spacing } from '../theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  error,
  hint,
  isOptional = false,
  isLabelHidden = false,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const { t } = useTranslation('ui');
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="caption" color="muted">
          {isOptional ? `${label} (${t('optional')})` : label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Lays fields out side by side; give each `style={{ flex: 1 }}`. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useFieldStyles().row}>{children}</View>;
}

export const useFieldStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  value: { flex: 1, minWidth: 0, paddingVertical: 14, fontFamily: fonts.body, fontSize: 16 },
  panel: {
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
