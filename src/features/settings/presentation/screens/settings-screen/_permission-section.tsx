import Music from 'lucide-react-native/icons/music';
import { ResultAsync } from 'neverthrow';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { SectionHeader } from '@/core/components/section-header';
import { toFailure } from '@/core/errors/failure';
import { useTranslation } from '@/core/i18n/translation-context';
import {
  PERMISSION_KINDS,
  type PermissionKind,
} from '@/core/permissions/permissions';
import { usePermissionStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';

import { RowGroup } from '../../row-group';
import { PermissionRow } from './_permission-row';

export function PermissionSection(): ReactNode {
  const { text } = useTranslation();
  const { songAccess } = text.settings;
  const statuses = usePermissionStore((state) => state.statuses);
  const resolvePermission = usePermissionStore(
    (state) => state.resolvePermission
  );
  const [isSongDialogOpen, setIsSongDialogOpen] = useState(false);
  const { runAction: changePermission } = useAsyncAction(
    (kind: PermissionKind) =>
      ResultAsync.fromPromise(
        resolvePermission(kind),
        toFailure('systemSettingsFailed')
      )
  );

  function handlePress(kind: PermissionKind): void {
    // Android reveals the song only to an app with access to all notifications.
    const needsExplanation =
      Platform.OS === 'android' &&
      kind === 'music' &&
      statuses.music !== 'granted';
    if (needsExplanation) setIsSongDialogOpen(true);
    else changePermission(kind);
  }

  function closeSongDialog(): void {
    setIsSongDialogOpen(false);
  }

  function openSongSettings(): void {
    closeSongDialog();
    changePermission('music');
  }

  return (
    <>
      <SectionHeader title={text.settings.permissionsTitle} />
      <RowGroup>
        {PERMISSION_KINDS.map((kind) => (
          <PermissionRow
            key={kind}
            kind={kind}
            status={statuses[kind]}
            onPress={() => handlePress(kind)}
          />
        ))}
      </RowGroup>
      {isSongDialogOpen && (
        <Dialog
          icon={Music}
          title={songAccess.title}
          message={songAccess.message}
          actions={[
            { label: text.common.openSettings, onPress: openSongSettings },
            {
              label: songAccess.decline,
              variant: 'plain',
              onPress: closeSongDialog,
            },
          ]}
          onClose={closeSongDialog}
        />
      )}
    </>
  );
}
