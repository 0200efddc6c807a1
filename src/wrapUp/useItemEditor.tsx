import { useTranslation } from 'react-i18next';

import TextEditorSheet from 'components/overlay/TextEditorSheet';
import { tryWrite } from 'database/database';
import { wrapUpItemSchema } from 'domain/forms';
import useOverlay from 'hooks/useOverlay';
import useRowRemoval from 'hooks/useRowRemoval';
import { useServices } from 'hooks/useRuntime';
import {
  deleteWrapUpItem,
  insertWrapUpItem,
  replaceWrapUpItem,
  type WrapUpItem,
} from 'services/wrapUpService';

type ItemEditor = {
  addItem: (position: Omit<WrapUpItem, 'text'>) => void;
  editItem: (item: WrapUpItem) => void;
};

export default function useItemEditor(): ItemEditor {
  const { t } = useTranslation();
  const services = useServices();
  const removeRow = useRowRemoval();
  const { closeSheet, openSheet } = useOverlay();
  const fieldProps = { fieldLabel: t('wrapUp.itemText'), schema: wrapUpItemSchema };

  function deleteWithUndo(item: WrapUpItem): void {
    closeSheet();
    removeRow({
      message: t('wrapUp.itemDeleted'),
      apply: () => deleteWrapUpItem(services, item),
      undo: () => insertWrapUpItem(services, item),
    });
  }

  return {
    addItem: position =>
      openSheet(
        <TextEditorSheet
          {...fieldProps}
          title={t(`wrapUp.add.${position.section}`)}
          initialText=""
          onSave={text => tryWrite(() => insertWrapUpItem(services, { ...position, text }))}
        />,
      ),
    editItem: item =>
      openSheet(
        <TextEditorSheet
          {...fieldProps}
          title={t(`wrapUp.edit.${item.section}`)}
          initialText={item.text}
          onSave={text => tryWrite(() => replaceWrapUpItem(services, item, text))}
          onDelete={() => deleteWithUndo(item)}
        />,
      ),
  };
}
