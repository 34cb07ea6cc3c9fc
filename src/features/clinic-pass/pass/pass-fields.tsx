import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTranslator } from '@/core/i18n';
import { createStyles, radii, spacing, Text, useIsLargeText, useTheme, type TextColor } from '@/ui';

import type { ProfileField, ProfileList } from '../dog-profile';

import type { PassContent } from './pass-content';

// A longer list would wrap inside its items, so each gets a line of its own.
const MAX_SINGLE_LINE_LENGTH = 32;

interface PassFieldsProps {
  pass: PassContent;
  isLarge: boolean;
}

interface Line {
  text: string;
  hasBullet?: boolean;
  /** Below `text`. */
  details?: (string | null)[];
}

export function PassFields({ pass, isLarge }: PassFieldsProps): ReactElement {
  const t = getTranslator('clinicPass', pass.language);
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  function renderLines(label: string, lines: Line[], color?: TextColor): ReactElement {
    return (
      <FieldText label={label} lines={lines} emptyText={t('noneRecorded')} color={color} isLarge={isLarge} />
    );
  }

  function renderField({ label, value }: ProfileField, color?: TextColor): ReactElement {
    return renderLines(label, value === null ? [] : [{ text: value }], color);
  }

  function renderList(list: ProfileList, color?: TextColor): ReactElement {
    const lines = list.items.map((item) => ({ text: item, hasBullet: true }));
    const isLong = lines.length > 1 && (list.value?.length ?? 0) > MAX_SINGLE_LINE_LENGTH;
    return isLong ? renderLines(list.label, lines, color) : renderField(list, color);
  }

  return (
    <View style={[styles.fields, isLarge && styles.largeFields]}>
      {pass.allergies.value === null ? (
        renderField(pass.allergies)
      ) : (
        <View style={styles.alert}>
          {!isLargeText && (
            <View style={styles.alertIcon}>
              <WarningIcon color={colors.danger} size={isLarge ? 32 : 24} weight="fill" />
            </View>
          )}
          <View style={styles.alertText}>{renderList(pass.allergies, 'danger')}</View>
        </View>
      )}
      <View style={[styles.pair, isLarge && styles.largeFields]}>
        {renderField(pass.weight)}
        {renderField(pass.chipNumber)}
      </View>
      {renderList(pass.conditions)}
      {renderLines(
        t('medication'),
        pass.medications.map(({ name, dose, schedule, lastGiven }) => ({
          text: `${name}, ${dose}`,
          details: [schedule, lastGiven && t('lastGiven', { time: lastGiven })],
        })),
      )}
      {renderLines(
        t('vaccines'),
        pass.vaccines.map(({ name, givenOn }) => ({ text: `${name}, ${givenOn}` })),
      )}
      {pass.emergencyContact.value === null && renderField(pass.emergencyContact)}
    </View>
  );
}

interface FieldTextProps {
  label: string;
  lines: Line[];
  emptyText: string;
  color: TextColor | undefined;
  isLarge: boolean;
}

function FieldText({ label, lines, emptyText, color, isLarge }: FieldTextProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.field}>
      <Text variant="overline" color={color ?? 'muted'} style={isLarge && styles.largeLabel}>
        {label}
      </Text>
      {lines.length === 0 && (
        <Text color="muted" style={isLarge && styles.largeDetail}>
          {emptyText}
        </Text>
      )}
      {lines.map((line, index) => (
        <FieldLine key={index} line={line} color={color} isLarge={isLarge} />
      ))}
    </View>
  );
}

interface FieldLineProps extends Pick<FieldTextProps, 'color' | 'isLarge'> {
  line: Line;
}

function FieldLine({
  line: { text, hasBullet, details = [] },
  color,
  isLarge,
}: FieldLineProps): ReactElement {
  const styles = useStyles();
  const valueProps = { variant: 'rowTitle', color, style: isLarge && styles.largeValue } as const;
  return (
    <View style={styles.line}>
      {hasBullet && <Text {...valueProps}>•</Text>}
      <View style={styles.lineTexts}>
        <Text selectable {...valueProps}>
          {text}
        </Text>
        <View>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="caption" color="muted" style={isLarge && styles.largeDetail}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  fields: { rowGap: 14, padding: 14 },
  largeFields: { rowGap: spacing.xl },
  field: { flexShrink: 1, gap: 2 },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 14,
  },
  alert: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: tones.danger.soft,
  },
  alertIcon: { paddingTop: spacing.sm },
  alertText: { flex: 1 },
  line: { flexDirection: 'row', gap: 6 },
  lineTexts: { flexShrink: 1 },
  largeLabel: { fontSize: 14, lineHeight: 19 },
  largeValue: { fontSize: 24, lineHeight: 30 },
  largeDetail: { fontSize: 19, lineHeight: 25 },
}));
