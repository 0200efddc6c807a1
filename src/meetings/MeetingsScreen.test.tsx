import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from 'test/renderApp';
import { setTimeZone } from 'test/setTimeZone';

const MEETINGS_WITH_TODO = [{ todos: [{ text: 'Send the quote', dueDate: '2027-01-13' }] }];

test('a row describes its meeting', async () => {
  const todos = [true, true, true, false, false].map(done => ({ text: 'Task', done }));

  await renderApp({ meetings: [{ title: 'Acme renewal', type: 'sales', todos }] });

  expect(
    screen.getByRole('button', {
      name: 'Acme renewal, Sales · Jan 12, 10:00 · 30 min, Wrapped, 3/5 · 60%',
    }),
  ).toBeOnTheScreen();
});

test('the delete confirmation quotes the title unchanged', async () => {
  const title = '"Q1" {{title}} $t(common.back) 𠮷';
  await renderApp({ meetings: [{ title }] });

  fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(screen.getByText(`“${title}” will be erased`, { exact: false })).toBeOnTheScreen();
});

test('a TODO due today is not overdue at 18:00 in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles');

  await renderApp({ startTime: '2027-01-13T18:00-08:00', meetings: MEETINGS_WITH_TODO });

  expect(screen.getByLabelText('1 open TODO, 0 overdue, 1 due today')).toBeOnTheScreen();
});

test('a TODO becomes overdue at midnight', async () => {
  await renderApp({ startTime: '2027-01-13T23:59:58', meetings: MEETINGS_WITH_TODO });

  await advanceTime(2000);

  expect(screen.getByLabelText('1 open TODO, 1 overdue, 0 due today')).toBeOnTheScreen();
});

test('the date is refreshed on foreground', async () => {
  const app = await renderApp({ meetings: MEETINGS_WITH_TODO });
  jest.setSystemTime(new Date('2027-01-15T08:00'));

  await act(async () => app.platform.setVisibility('active'));

  expect(screen.getByLabelText('1 open TODO, 1 overdue, 0 due today')).toBeOnTheScreen();
});
