import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { TestDevice } from '../../../test/device';
import { renderApp } from '../../../test/renderApp';
// Compiled here, so that no test waits for it.
import './TaskEditorScreen';

// Dragging follows the form's scrolling by its native tag, which the mocked view lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

const press = async (name: string | RegExp) => {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
};

async function openEditor() {
  const device = await TestDevice.open();
  const id = await device.addTask(await device.addRoom(), { name: 'Toaster', hazards: ['appliance'] });
  await renderApp(device);
  await press(/Toaster/);
  await press('Edit');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add step' })).toBeEnabled());
  const saved = async () => {
    const { task } = device.planned(id);
    const steps = (await device.board.read((reader) => reader.steps([task]))).get(id)!;
    return { hazards: task.hazards, steps: steps.map(({ text }) => text) };
  };
  return { device, saved };
}

test('only the own steps have a field and a handle, and a locked one says why it is there', async () => {
  await openEditor();
  expect(screen.getAllByLabelText(/^Step \d/).map((input) => input.props.value)).toEqual([
    'Clear it',
    'Wipe it',
  ]);
  expect(screen.getAllByTestId('drag-handle')).toHaveLength(2);

  await press(/^Locked safety step: Unplug it/);
  expect(screen.getByText(/Water on live parts/)).toBeOnTheScreen();
});

test('a reworded step brings a suggestion, and both are saved with a move', async () => {
  const { saved } = await openEditor();
  fireEvent.changeText(screen.getByLabelText('Step 2'), 'Wipe it with vinegar');
  await press('Descaler or acid');
  await press('Add to task');
  await press('Options for step 2');
  await press('Move up');
  await press('Save');

  await waitFor(() => expect(screen.queryByLabelText('Minutes')).toBeNull());
  expect(await saved()).toEqual({
    hazards: ['acid', 'appliance'],
    steps: ['Wipe it with vinegar', 'Clear it'],
  });
});

test('going back with an edit asks first', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Old toaster');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Old toaster')).toBeOnTheScreen();
});
