import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, spacing, useIsLargeText, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** A row's position in its group. Adjacent rows draw one card, also in a virtualised list. */
export interface RowPosition {
  index?: number;
  rowCount?: number;
}

interface ListRowProps extends RowPosition {
  title: string;
  subtitle?: string;
  icon?: IconName | number;
  tone?: Tone;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  /** Shown below the row, outside its touch target. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
  onPress,
  index = 0,
  rowCount = 1,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const content = (
    <>
      {icon !== undefined && <IconTile icon={icon} tone={tone} />}
      <View style={isStacked ? styles.stackedBody : styles.inlineBody}>
        <View style={!isStacked && styles.inlineText}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing ? <View>{trailing}</View> : null}
      </View>
      {!trailing && onPress && <Icon name="chevron-right" color="muted" />}
    </>
  );

  return (
    <View
      style={[styles.frame, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    padding: spacing.md,
  },
  inlineBody: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineText: { flex: 1 },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  details: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
