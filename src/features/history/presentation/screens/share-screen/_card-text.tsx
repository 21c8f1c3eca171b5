import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/core/components/text';

/** The image is the same whatever the phone's text size. */
export function CardText(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}
