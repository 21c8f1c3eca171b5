import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { TranslationProvider } from '@/core/i18n/translation-context';
import { CoreContext } from '@/core/react/core-context';
import { ThemeScope } from '@/core/theme/theme-scope';
import { BackupContext } from '@/features/backup/presentation/backup-context';
import { HistoryContext } from '@/features/history/presentation/history-context';
import { MapContext } from '@/features/map/presentation/map-contract';
import { PhotoContext } from '@/features/photos/presentation/photo-context';
import { ViewfinderContext } from '@/features/photos/presentation/viewfinder-contract';
import { PreferenceContext } from '@/features/preferences/presentation/preference-context';
import { WalkContext } from '@/features/walk/presentation/walk-context';

import type { Dependencies } from './create-dependencies';
import { startSession } from './start-session';
import type { Views } from './views';

interface AppProvidersProps {
  readonly dependencies: Dependencies;
  readonly views: Views;
  readonly children: ReactNode;
}

export function AppProviders({
  dependencies,
  views,
  children,
}: AppProvidersProps): ReactNode {
  const { core, preferenceStore } = dependencies;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const lineId = useStore(preferenceStore, (state) => state.activeLineId);

  useEffect(() => startSession(dependencies), [dependencies]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <CoreContext value={core}>
        <PreferenceContext value={preferenceStore}>
          <MapContext value={views}>
            <ViewfinderContext value={views}>
              <PhotoContext value={dependencies.photos}>
                <WalkContext value={dependencies.walk}>
                  <HistoryContext value={dependencies.history}>
                    <BackupContext value={dependencies.backup}>
                      <TranslationProvider>
                        <ThemeScope scheme={scheme} lineId={lineId}>
                          {children}
                        </ThemeScope>
                      </TranslationProvider>
                    </BackupContext>
                  </HistoryContext>
                </WalkContext>
              </PhotoContext>
            </ViewfinderContext>
          </MapContext>
        </PreferenceContext>
      </CoreContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
