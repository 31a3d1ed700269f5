import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { AppText, Touchable } from '../../components/common';
import { SEVERITY_APPEARANCES } from '../../formatting/incidents';
import { SEVERITIES } from '../../services/records/issues';
import type { IncidentFields } from '../../stores/incidentDraftStore';
import { createStyleHook, radii, shadows, sizes, spacing, useIsLargeText } from '../../theme';

export function SeverityField({ control }: { control: Control<IncidentFields> }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { field } = useController({ control, name: 'severity' });
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        Severity
      </AppText>
      <View role="radiogroup" aria-label="Severity" style={styles.track}>
        {SEVERITIES.map(severity => {
          const { label, tone } = SEVERITY_APPEARANCES[severity];
          const isSelected = severity === field.value;
          return (
            <Touchable
              key={severity}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(severity)}
              style={[styles.touchTarget, isLargeText && styles.halfWidth]}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant={isSelected ? 'bodyStrong' : 'body'}
                  color={isSelected ? tone : 'muted'}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: spacing.xs },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  touchTarget: { flexGrow: 1, minWidth: '24%', minHeight: sizes.touchTarget, padding: 3 },
  halfWidth: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.controlBorder}, ${shadows.card}`,
  },
}));
