import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ChipOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText color={color} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
}));
