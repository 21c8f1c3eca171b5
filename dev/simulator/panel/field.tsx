import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/core/components/button';
import { Text } from '@/core/components/text';
import { spacing } from '@/core/theme/tokens';

import { SegmentedControl } from './segmented-control';

interface FieldProps {
  readonly label: string;
  readonly children: ReactNode;
}

export function Field({ label, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="labelMedium" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function ChoiceField<Value>(
  props: ComponentProps<typeof SegmentedControl<Value>>
): ReactNode {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

export function ButtonRow({
  buttons,
}: {
  readonly buttons: readonly ButtonProps[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          isCompact
          style={styles.button}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xSmall },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1 },
});
