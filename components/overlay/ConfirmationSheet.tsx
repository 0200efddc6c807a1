import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton, { type ActionButtonProps } from 'components/ActionButton';
import AppText from 'components/AppText';
import type { IllustrationName } from 'components/Illustration';
import SheetLayout from 'components/overlay/SheetLayout';
import PlaceholderView from 'components/PlaceholderView';
import useOverlay from 'hooks/useOverlay';

type Props = {
  title: string;
  body: string;
  illustration?: IllustrationName;
  /** Each action closes the sheet before it runs. */
  actions: ActionButtonProps[];
  cancelTitle?: string;
  children?: ReactNode;
  /** Runs instead of closing the sheet. */
  onCancel?: () => void;
};

export default function ConfirmationSheet({
  title,
  body,
  illustration,
  actions,
  cancelTitle,
  children,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useOverlay();
  const footer = (
    <>
      {actions.map(action => (
        <ActionButton
          key={action.title}
          {...action}
          onPress={() => {
            closeSheet();
            action.onPress();
          }}
        />
      ))}
      <ActionButton
        title={cancelTitle ?? t('common.cancel')}
        variant="secondary"
        onPress={onCancel ?? closeSheet}
      />
    </>
  );
  return (
    <SheetLayout title={illustration ? undefined : title} footer={footer}>
      {illustration ? (
        <PlaceholderView variant="panel" illustration={illustration} title={title} body={body} />
      ) : (
        <AppText category="callout" tone="hint">
          {body}
        </AppText>
      )}
      {children}
    </SheetLayout>
  );
}
