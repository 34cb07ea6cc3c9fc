import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslation } from '@/core/i18n';

import { Text } from '../components';
import { useAnnouncement } from '../components/use-announcement';
import { ScrollIntoViewContext } from '../scroll-into-view';
import { createStyles, fonts, radii, sizes, spacing } from '../theme';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  /** `focus` scrolls the field into view. A form calls it on its first invalid field. */
  focusRef?: Ref<{ focus: () => void }>;
}

interface FieldFrameProps extends FieldProps {
  /** Keeps the field in view while an inline picker makes it taller. */
  isExpanded?: boolean;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  error,
  hint,
  isOptional = false,
  isLabelHidden = false,
  style,
  focusRef,
  isExpanded = false,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useFieldStyles();
  const { t } = useTranslation('ui');
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useAnnouncement(error);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView(viewRef.current) }), [scrollIntoView]);

  return (
    <View
      ref={viewRef}
      onLayout={() => isExpanded && scrollIntoView(viewRef.current)}
      style={[styles.field, style]}
    >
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
