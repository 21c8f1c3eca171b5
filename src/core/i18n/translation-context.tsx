import { type ReactNode, useMemo, useSyncExternalStore } from 'react';

import { useCore } from '../react/core-context';
import { createRequiredContext } from '../react/create-required-context';
import { createTranslation, type Translation } from './translation';

const [TranslationContext, useTranslation] =
  createRequiredContext<Translation>('TranslationContext');

export { useTranslation };

/** Android changes the language without a restart, so each foreground reads it. */
export function TranslationProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { appLifecycle, localeSource } = useCore();
  const language = useSyncExternalStore(
    appLifecycle.subscribe,
    localeSource.getLanguage
  );
  const translation = useMemo(() => createTranslation(language), [language]);
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}
