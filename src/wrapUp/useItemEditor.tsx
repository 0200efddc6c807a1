import { useTranslation } from 'react-i18next';

import TextEditorSheet from 'components/overlay/TextEditorSheet';
import { tryWrite } from 'database/database';
import { wrapUpItemSchema } from 'domain/forms';
import type { WrapUpSection } from 'domain/wrapUp';
import useActionRunner from 'hooks/useActionRunner';
import useOverlay from 'hooks/useOverlay';
import { useServices } from 'hooks/useRuntime';
import { cancelRegeneration, editWrapUpSection } from 'services/wrapUpService';

type ItemEditor = {
  addItem: (section: WrapUpSection) => void;
  editItem: (section: WrapUpSection, index: number, text: string) => void;
};

export default function useItemEditor(meetingId: string): ItemEditor {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const { closeSheet, openSheet, showSnackbar } = useOverlay();
  const fieldProps = { fieldLabel: t('wrapUp.itemText'), schema: wrapUpItemSchema };

  function addItem(section: WrapUpSection): void {
    const appendItem = (text: string): void =>
      editWrapUpSection(services, meetingId, section, items => items.push(text));
    openSheet(
      <TextEditorSheet
        {...fieldProps}
        title={t(`wrapUp.add.${section}`)}
        initialText=""
        onSave={text => tryWrite(() => appendItem(text))}
      />,
    );
  }

  function editItem(section: WrapUpSection, index: number, text: string): void {
    const spliceItems = (deleteCount: number, ...texts: string[]): void =>
      editWrapUpSection(services, meetingId, section, items =>
        items.splice(index, deleteCount, ...texts),
      );
    const deleteItem = (): void => {
      closeSheet();
      spliceItems(1);
      showSnackbar({
        text: t('wrapUp.itemDeleted'),
        onUndo: () => runAction(() => spliceItems(0, text)),
      });
    };
    void runAction(() => {
      // A retry that succeeded while the editor is open would change what `index` refers to.
      cancelRegeneration(services, meetingId);
      openSheet(
        <TextEditorSheet
          {...fieldProps}
          title={t(`wrapUp.edit.${section}`)}
          initialText={text}
          onSave={newText => tryWrite(() => spliceItems(1, newText))}
          onDelete={() => runAction(deleteItem)}
        />,
      );
    });
  }

  return { addItem, editItem };
}
