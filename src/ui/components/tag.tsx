import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../theme';

import type { Icon } from './icon';
import { Text } from './text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Tag({ label, tone = 'other', icon: TagIcon }: TagProps): ReactElement {
  const { strong, soft } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: soft }]}>
        {TagIcon && <TagIcon color={strong} size={13} weight="bold" style={styles.icon} />}
        <Text variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the tag at its content's width inside a parent that stretches its children.
  container: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, fontSize: 12 },
});
