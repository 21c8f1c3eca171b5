import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { ResultAsync } from 'neverthrow';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { toFailure } from '@/core/errors/failure';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { spacing } from '@/core/theme/tokens';

import { type Credit, CREDITS } from '../../../domain/credits';
import { RowGroup } from '../../row-group';

function CreditRow({ usage, attribution, license, url }: Credit): ReactNode {
  const { creditUsages } = useTranslation().text.settings.about;
  const { runAction: openUrl } = useAsyncAction((target: string) =>
    ResultAsync.fromPromise(Linking.openURL(target), toFailure('linkFailed'))
  );
  const texts = (
    <View style={styles.texts}>
      <Text variant="bodyMediumStrong">{attribution}</Text>
      <Text variant="labelMedium" color="textSecondary">
        {[creditUsages[usage], license].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );

  if (url === undefined) return <View style={styles.row}>{texts}</View>;
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.row}>
      {texts}
      <Icon icon={ArrowUpRight} color="accent" />
    </Touchable>
  );
}

export function Credits(): ReactNode {
  return (
    <RowGroup>
      {CREDITS.map((credit) => (
        <CreditRow key={credit.attribution} {...credit} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1, gap: spacing.xxSmall },
});
