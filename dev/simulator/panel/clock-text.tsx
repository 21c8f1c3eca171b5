import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Text, type TextProps } from '@/core/components/text';

import type { SimulatorProps } from './simulator-props';

interface ClockTextProps extends SimulatorProps, TextProps {
  readonly format: (timeMs: number) => string;
}

export function ClockText({
  simulator,
  format,
  ...textProps
}: ClockTextProps): ReactNode {
  const text = useStore(simulator.device, ({ timeMs }) => format(timeMs));
  return (
    <Text isTabular {...textProps}>
      {text}
    </Text>
  );
}
