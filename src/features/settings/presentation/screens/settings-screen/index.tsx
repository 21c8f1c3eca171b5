import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { SectionHeader } from '@/core/components/section-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';

import { RowGroup } from '../../row-group';
import { ScrollingScreen } from '../../scrolling-screen';
import { ActionRow } from './_action-row';
import { BackupSection } from './_backup-section';
import { NotificationSwitch } from './_notification-switch';
import { PermissionSection } from './_permission-section';

export function SettingsScreen(): ReactNode {
  const { text } = useTranslation();
  return (
    <ScrollingScreen title={text.settings.title}>
      <NotificationSwitch />
      <BackupSection />
      <PermissionSection />
      <SectionHeader title={text.common.appName} />
      <RowGroup>
        <ActionRow
          icon={Info}
          title={text.settings.about.title}
          detail={text.settings.about.summary}
          onPress={() => router.navigate(paths.about)}
        />
      </RowGroup>
    </ScrollingScreen>
  );
}
