import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { SwitchRow } from '@/core/components/switch-row';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { usePermissionStore } from '@/core/react/core-context';
import type { Song } from '@/features/photos/domain/photo-services';
import { usePhotoDependencies } from '@/features/photos/presentation/photo-context';

interface SongRowProps {
  readonly song: Song | null;
  readonly isOn: boolean;
  readonly onToggle: (isOn: boolean) => void;
  /** Receives the current song after the walker answers the system prompt. */
  readonly onSongRead: (song: Song | null) => void;
}

/** The toggle, the request for access (undetermined on iOS only), or nothing. */
export function SongRow({
  song,
  isOn,
  onToggle,
  onSongRead,
}: SongRowProps): ReactNode {
  const { review } = useTranslation().text.photos;
  const { getCurrentSong } = usePhotoDependencies();
  const status = usePermissionStore((state) => state.statuses.music);
  const requestPermission = usePermissionStore(
    (state) => state.requestPermission
  );

  async function requestSongAccess(): Promise<void> {
    await requestPermission('music');
    onSongRead(await getCurrentSong());
  }

  if (song !== null) {
    const { title, artist } = song;
    return (
      <SwitchRow
        icon={Music}
        title={review.saveSong}
        detail={artist === null ? title : review.formatSong(title, artist)}
        isOn={isOn}
        onChange={onToggle}
      />
    );
  }
  if (status !== 'undetermined') return null;
  return (
    <Touchable onPress={() => void requestSongAccess()}>
      <ListRow
        icon={Music}
        title={review.askSongTitle}
        detail={review.askSongDetail}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      />
    </Touchable>
  );
}
