import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import CheckControl from 'components/CheckControl';
import { saveAgendaItem } from 'database/agendaRepository';
import type { AgendaItem } from 'domain/meeting';
import useActionRunner from 'hooks/useActionRunner';
import { useServices } from 'hooks/useRuntime';
import { layoutStyles } from 'styles/layoutStyles';

export default function AgendaRow({ item }: { item: AgendaItem }): ReactElement {
  const { database, platform } = useServices();
  const runAction = useActionRunner();

  function toggleItem(): void {
    saveAgendaItem(database, { ...item, done: !item.done });
    platform.triggerHaptic('light');
  }

  return (
    <CheckControl label={item.text} isChecked={item.done} onPress={() => runAction(toggleItem)}>
      <AppText
        tone={item.done ? 'hint' : 'basic'}
        style={[layoutStyles.fill, item.done && layoutStyles.struckText]}
      >
        {item.text}
      </AppText>
    </CheckControl>
  );
}
