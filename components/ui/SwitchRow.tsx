import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/lib/theme/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
  isFlush?: boolean;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.textOnAccent}
          trackColor={{ false: colors.textMuted, true: colors.accentFill }}
        />
      }
    />
  );
}
