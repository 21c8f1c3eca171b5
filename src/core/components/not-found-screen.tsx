import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { useTranslation } from '../i18n/translation-context';
import { navigateHome } from '../navigation/navigate-back';
import { Screen } from './screen';
import { StateMessage } from './state-message';

interface NotFoundScreenProps {
  readonly title?: string;
  readonly message?: string;
}

/** The target of a link to an unknown route or a deleted record. */
export function NotFoundScreen({
  title,
  message,
}: NotFoundScreenProps): ReactNode {
  const { common } = useTranslation().text;
  return (
    <Screen>
      <StateMessage
        icon={Signpost}
        title={title ?? common.notFoundTitle}
        message={message ?? common.notFoundMessage}
        actions={[{ label: common.goHome, onPress: navigateHome }]}
      />
    </Screen>
  );
}
