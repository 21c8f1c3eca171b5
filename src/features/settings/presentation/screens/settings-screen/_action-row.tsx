import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { ListRow, type ListRowProps } from '@/core/components/list-row';
import { Touchable } from '@/core/components/touchable';

interface ActionRowProps extends ListRowProps {
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function ActionRow({
  isDisabled = false,
  onPress,
  trailing = <Icon icon={ChevronRight} color="textSecondary" />,
  ...rowProps
}: ActionRowProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress}>
      <ListRow {...rowProps} trailing={trailing} />
    </Touchable>
  );
}
