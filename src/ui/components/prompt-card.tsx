import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, type Tone } from '../theme';

import { Button } from './button';
import { Card } from './card';
import type { Icon } from './icon';
import { IconTile } from './icon-tile';
import type { Action } from './section';
import { Text } from './text';

export interface PromptCardProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Suggests a next step and says why. */
export function PromptCard({ icon, tone, title, message, children }: PromptCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={styles.explanation}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

export interface PromptActionsProps {
  action: Action;
  dismissAction?: Action;
}

export function PromptActions({ action, dismissAction }: PromptActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      {dismissAction && <Button variant="plain" size="small" {...dismissAction} style={styles.action} />}
      <Button variant="secondary" size="small" {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1 },
});
