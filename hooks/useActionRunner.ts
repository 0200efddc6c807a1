import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { DatabaseWriteError } from 'database/database';
import useOverlay from 'hooks/useOverlay';

/** Returns a function that runs a user's action and shows a snackbar if it fails. */
export default function useActionRunner(): (action: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlay();
  return useCallback(
    async action => {
      try {
        await action();
      } catch (error) {
        showSnackbar({
          text: t(
            error instanceof DatabaseWriteError ? 'common.saveFailed' : 'common.actionFailed',
          ),
        });
      }
    },
    [showSnackbar, t],
  );
}
