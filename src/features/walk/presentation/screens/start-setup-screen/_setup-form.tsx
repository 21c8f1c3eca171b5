import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { SheetSurface } from '@/core/components/sheet-chrome';
import type { Coordinates } from '@/core/geo/coordinates';
import { useTranslation } from '@/core/i18n/translation-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { radii, spacing } from '@/core/theme/tokens';
import type { Direction, LineId } from '@/features/lines/domain/line';
import { getLineStations } from '@/features/lines/domain/line-catalog';
import { sortStationsByDistance } from '@/features/lines/domain/station-distance';

import { DirectionToggle } from './_direction-toggle';
import { ListHeader } from './_list-header';
import { PermissionDialog } from './_permission-dialog';
import { SafetyNotice } from './_safety-notice';
import { type StationChoice, StationRow } from './_station-row';
import { useBeginWalk } from './_use-begin-walk';
import { useStartPosition } from './_use-start-position';

function listChoices(
  lineId: LineId,
  position: Coordinates | null
): StationChoice[] {
  return position === null
    ? getLineStations(lineId).map((station) => ({ station, distanceM: null }))
    : sortStationsByDistance(lineId, position);
}

export function SetupForm({ lineId }: { readonly lineId: LineId }): ReactNode {
  const { setup } = useTranslation().text.walk;
  const insets = useContentInsets();
  const startPosition = useStartPosition();
  const { position, isLocating } = startPosition;
  const choices = useMemo(
    () => listChoices(lineId, position),
    [lineId, position]
  );
  const [pickedStationId, setPickedStationId] = useState<string | null>(null);
  const [direction, setDirection] = useState<Direction>('cw');
  // Until a station is picked, the first one is selected.
  const choice = choices.reduce((first, candidate) =>
    candidate.station.id === pickedStationId ? candidate : first
  );
  const startStationId = choice.station.id;
  const begin = useBeginWalk({ lineId, startStationId, direction });

  function handleBegin(): void {
    // Granting location sorts the list, which must not change the start.
    setPickedStationId(startStationId);
    begin.requestBegin();
  }

  return (
    <>
      <View role="radiogroup" aria-label={setup.title} style={styles.list}>
        <FlashList
          // Sorting starts a new list, so that screen readers follow the new order.
          key={position === null ? 'lineOrder' : 'nearestFirst'}
          data={choices}
          extraData={startStationId}
          keyExtractor={({ station }) => station.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            <ListHeader lineId={lineId} {...startPosition} />
          }
          renderItem={({ item }) => (
            <StationRow
              choice={item}
              isSelected={item.station.id === startStationId}
              onSelect={setPickedStationId}
            />
          )}
        />
      </View>
      <SheetSurface style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <ScrollView bounces={false} contentContainerStyle={styles.options}>
          <DirectionToggle
            station={choice.station}
            direction={direction}
            onChange={setDirection}
          />
          <SafetyNotice choice={choice} />
        </ScrollView>
        <Button
          label={setup.begin}
          isBusy={begin.isBeginning}
          isDisabled={isLocating && pickedStationId === null}
          onPress={handleBegin}
          style={styles.begin}
        />
      </SheetSurface>
      {begin.pendingKinds.length > 0 && <PermissionDialog {...begin} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The list continues behind the sheet's rounded corners.
  list: { flex: 1, marginBottom: -radii.sheet },
  listContent: { paddingBottom: radii.sheet + spacing.small },
  sheet: { gap: spacing.medium, maxHeight: '52%', paddingTop: spacing.large },
  options: { gap: spacing.medium, paddingHorizontal: spacing.xLarge },
  begin: { marginHorizontal: spacing.xLarge },
});
