import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAnnouncement } from '@/core/react/use-announcement';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { useTheme } from '@/core/theme/theme-scope';
import {
  borderWidths,
  FONT_FAMILY,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
} from '@/core/theme/tokens';

import { getCommentLength, MAX_COMMENT_LENGTH } from '../domain/comment';

const MIN_INPUT_HEIGHT = 3 * typography.bodyLarge.lineHeight;
/** The input scrolls beyond this, so that it fits above the keyboard. */
const MAX_INPUT_HEIGHT = 5 * typography.bodyLarge.lineHeight;

interface CommentFieldProps {
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly isAutoFocused?: boolean;
}

function LengthError({ message }: { readonly message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="labelMediumStrong" color="danger">
      {message}
    </Text>
  );
}

/** It has no `maxLength`, which counts UTF-16 units and cuts IME composition. */
export function CommentField({
  value,
  onChange,
  isAutoFocused = false,
}: CommentFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { comment } = useTranslation().text.photos;
  const [isFocused, setIsFocused] = useState(false);
  const length = getCommentLength(value);
  const excessCount = length - MAX_COMMENT_LENGTH;
  const isTooLong = excessCount > 0;

  return (
    <View
      style={[
        styles.field,
        isFocused && styles.focused,
        isTooLong && styles.invalid,
      ]}
    >
      <TextInput
        aria-label={comment.label}
        autoFocus={isAutoFocused}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        placeholder={comment.placeholder}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={value}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        style={styles.input}
      />
      <View style={styles.footer}>
        {isTooLong ? (
          <LengthError message={comment.formatExcess(excessCount)} />
        ) : (
          <Text aria-hidden variant="labelMedium" color="textSecondary">
            {comment.label}
          </Text>
        )}
        <Text
          variant="labelMedium"
          color={isTooLong ? 'danger' : 'textSecondary'}
          isTabular
          style={styles.counter}
        >
          {comment.formatCounter(length, MAX_COMMENT_LENGTH)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    backgroundColor: colors.surfaceSecondary,
    borderColor: colors.transparent,
    borderRadius: radii.button,
    borderWidth: borderWidths.medium,
    paddingTop: spacing.medium,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.bodyLarge,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILY,
    maxHeight: MAX_INPUT_HEIGHT,
    minHeight: MIN_INPUT_HEIGHT,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.large,
    paddingVertical: 0,
    textAlignVertical: 'top',
  },
  footer: {
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  counter: { flexShrink: 0 },
}));
