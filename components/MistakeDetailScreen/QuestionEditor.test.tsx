import { fireEvent, screen } from '@testing-library/react-native';

import { wrongQuestions } from '@/db/schema';
import { createSampleQuestion } from '@/dev/samples/createSampleQuestion';
import { addQuestion } from '@/redux/mistakesSlice';
import { createTestApp } from '@/test/createTestApp';
import { rejectWrites } from '@/test/rejectWrites';
import { renderRoute } from '@/test/renderRoute';

async function renderEditor() {
  const testApp = await createTestApp();
  await testApp.store.dispatch(addQuestion(createSampleQuestion({ id: 'q0' })));
  renderRoute(testApp, '/mistake/q0/edit');
  await screen.findByLabelText('Answer');
  return testApp;
}

afterEach(() => jest.useRealTimers());

test('a failed write shows an error and keeps the draft', async () => {
  const { services } = await renderEditor();
  await rejectWrites(services.database, 'update', wrongQuestions);

  fireEvent.changeText(screen.getByLabelText('Answer'), 'x = 4');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('x = 4');
});

test('a question without a photo cannot be saved without text', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Question'), ' ');

  expect(screen.getByRole('alert')).toHaveTextContent('Type the question first.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
