import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/core/components/banner';
import { FontScaleLimit, Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';
import { getLine } from '@/features/lines/domain/line-catalog';

import { IconLabel } from '../../icon-label';
import { useLocationAction } from '../../use-location-action';
import type { StartPosition } from './_use-start-position';

/** A taller header would push the first station out of view. */
const MAX_HEADER_FONT_SCALE = 1.4;

export function ListHeader({
  lineId,
  position,
  isLocating,
  problem,
  retryLocating,
}: StartPosition & { readonly lineId: LineId }): ReactNode {
  const { text, getName } = useTranslation();
  const { setup } = text.walk;
  const locationAction = useLocationAction();
  const retryAction = { label: text.common.tryAgain, onPress: retryLocating };
  const line = getLine(lineId);
  const unsortedLabel = isLocating ? setup.locating : setup.lineOrder;

  return (
    <FontScaleLimit value={MAX_HEADER_FONT_SCALE}>
      <View style={styles.header}>
        {problem !== null && (
          <Banner
            icon={problem === 'undetermined' ? MapPin : MapPinOff}
            iconColor={problem === 'undetermined' ? 'accent' : 'warning'}
            {...setup.locationProblems[problem]}
            actions={[problem === 'noFix' ? retryAction : locationAction]}
          />
        )}
        <View style={styles.summary}>
          <Text variant="labelMedium" color="textSecondary">
            {setup.formatLineSummary(
              getName(line),
              text.lines.formatStationCount(line.stationIds.length)
            )}
          </Text>
          <IconLabel
            icon={position || isLocating ? Navigation : ListOrdered}
            label={position ? setup.nearestFirst : unsortedLabel}
          />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.large,
    paddingHorizontal: spacing.xLarge,
    paddingVertical: spacing.small,
  },
  summary: {
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
