import { createFormatters } from '@/core/i18n/formatters';

/** The simulator is in English, whatever the app's language. */
export const { formatLongDate, formatTime } = createFormatters('en');
