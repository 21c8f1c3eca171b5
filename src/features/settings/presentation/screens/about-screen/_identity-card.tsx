import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { ThemeScope } from '@/core/theme/theme-scope';
import { radii, schemeColors, spacing } from '@/core/theme/tokens';

import appIcon from '../../../../../../assets/images/icon.png';

const ICON_SIZE = 132;

/** The icon is a stamp on paper, so the card is paper in both schemes. */
export function IdentityCard(): ReactNode {
  const { text } = useTranslation();
  const { appVersion } = useCore();
  const { about } = text.settings;

  return (
    <ThemeScope scheme="paper">
      <View style={styles.card}>
        <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
        <Text variant="headingLarge">{text.common.appName}</Text>
        <Text align="center">{about.tagline}</Text>
        <Text variant="labelMedium" color="textSecondary" isTabular selectable>
          {about.formatVersion(appVersion)}
        </Text>
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: schemeColors.paper.surface,
    borderRadius: radii.sheet,
    gap: spacing.xSmall,
    padding: spacing.xxLarge,
    paddingTop: spacing.large,
  },
  icon: { height: ICON_SIZE, width: ICON_SIZE },
});
