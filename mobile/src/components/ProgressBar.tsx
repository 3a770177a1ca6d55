import type { ReactNode } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useTheme } from '../theme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const theme = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
    >
      <Bar
        progress={progress}
        width={null}
        borderWidth={0}
        color={theme.accent}
        unfilledColor={theme.border}
      />
    </View>
  );
}
