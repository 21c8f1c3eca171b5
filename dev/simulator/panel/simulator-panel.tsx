import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, sizes, spacing } from '@/core/theme/tokens';

import { subscribeToField } from '../../fakes/fake-device';
import { ClockText } from './clock-text';
import { DataTab } from './data-tab';
import { DeviceTab } from './device-tab';
import { formatLongDate, formatTime } from './formatters';
import { NotificationList } from './notification-list';
import { PermissionsTab } from './permissions-tab';
import type { SimulatorProps } from './simulator-props';
import { WalkControls } from './walk-controls';
import { WalkerTab } from './walker-tab';

const TABS = {
  Walker: WalkerTab,
  Device: DeviceTab,
  Permissions: PermissionsTab,
  Inbox: NotificationList,
  Data: DataTab,
};
type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

function formatClock(timeMs: number): string {
  return `${formatLongDate(timeMs)}, ${formatTime(timeMs)}`;
}

export function SimulatorPanel({ simulator }: SimulatorProps): ReactNode {
  const styles = useStyles();
  const [selectedName, setSelectedName] = useState<TabName>('Walker');
  const SelectedTab = TABS[selectedName];

  // The permissions tab stands in for the system settings that the app opens.
  useEffect(
    () =>
      subscribeToField(simulator.device, 'openedSettings', () =>
        setSelectedName('Permissions')
      ),
    [simulator]
  );

  return (
    <ScrollView>
      <View style={styles.section}>
        <View style={styles.header}>
          <Text role="heading" variant="headingMedium">
            Simulator
          </Text>
          <ClockText
            simulator={simulator}
            format={formatClock}
            variant="labelMedium"
            color="textSecondary"
          />
        </View>
        <WalkControls simulator={simulator} />
      </View>
      <View role="tablist" style={styles.tabList}>
        {TAB_NAMES.map((name) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === selectedName}
            onPress={() => setSelectedName(name)}
            style={[styles.tab, name === selectedName && styles.selectedTab]}
          >
            <Text
              variant="labelMediumStrong"
              color={name === selectedName ? 'accent' : 'textSecondary'}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.section}>
        <SelectedTab simulator={simulator} />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.medium, padding: spacing.xLarge },
  header: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'space-between',
  },
  tabList: {
    borderBottomColor: colors.separator,
    borderBottomWidth: borderWidths.thin,
    flexDirection: 'row',
    paddingHorizontal: spacing.xLarge,
  },
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.transparent,
    borderBottomWidth: borderWidths.thick,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
