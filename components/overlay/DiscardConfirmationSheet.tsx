import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from 'components/overlay/ConfirmationSheet';

type Props = { onDiscard: () => void; onKeepEditing?: () => void };

export default function DiscardConfirmationSheet({
  onDiscard,
  onKeepEditing,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      actions={[{ title: t('common.discard.confirm'), variant: 'danger', onPress: onDiscard }]}
      cancelTitle={t('common.discard.cancel')}
      onCancel={onKeepEditing}
    />
  );
}
