import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

interface CommentCardProps {
  readonly comment: string;
  readonly onEdit: () => void;
}

export function CommentCard({ comment, onEdit }: CommentCardProps): ReactNode {
  const styles = useStyles();
  const { add, formatEditLabel } = useTranslation().text.photos.comment;
  const isEmpty = comment === '';

  return (
    <Touchable
      aria-label={isEmpty ? add : formatEditLabel(comment)}
      onPress={onEdit}
      style={styles.card}
    >
      <Text
        variant="bodyLarge"
        color={isEmpty ? 'textSecondary' : 'textPrimary'}
        style={styles.comment}
      >
        {isEmpty ? add : comment}
      </Text>
      <Icon icon={Pencil} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.medium,
    padding: spacing.large,
  },
  comment: { flex: 1 },
}));
