import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createField, createProfile } from '@test/factories';
import { createFakeLocation, MARSEILLE } from '@test/fakeLocation';
import { pressButton } from '@test/interactions';
import { createFakeServer, renderWithProviders } from '@test/renderWithProviders';

import { FieldPickerSheet } from './FieldPickerSheet';

function renderPicker({ server = createFakeServer(), location = createFakeLocation() } = {}) {
  const onSelect = jest.fn();
  renderWithProviders(
    <FieldPickerSheet isOpen onSelect={onSelect} onClose={jest.fn()} />,
    { location },
    { profile: createProfile(), server },
  );
  return { server, onSelect };
}

async function fillNewField({ name = 'Chez Mamie', address = '3 rue des Lilas, Aubagne' } = {}) {
  await pressButton('New field by address');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Address'), address);
}

it('selects a favorite', async () => {
  const field = createField({ name: 'Pharo' });
  const { onSelect } = renderPicker({ server: createFakeServer({ favorites: [field] }) });

  await pressButton(/^Pharo/);

  expect(onSelect).toHaveBeenCalledWith(field);
});

it('refuses a blank name', async () => {
  renderPicker();
  await fillNewField({ name: '  ' });

  await pressButton('Use this field');

  expect(screen.getByText('Give this field a name.')).toBeOnTheScreen();
});

it('shows address_not_found and keeps the typed address', async () => {
  const { server } = renderPicker();
  server.refuse('post', '/fields', 422, 'address_not_found');
  await fillNewField({ address: 'Nowhere' });

  await pressButton('Use this field');

  expect(await screen.findByText(/couldn’t find this town/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Nowhere');
});

it('sends the same id when a failed creation is retried', async () => {
  const { server } = renderPicker();
  server.refuse('post', '/fields', 500, 'internal_error');
  await fillNewField();

  await pressButton('Use this field');
  await screen.findByText(/went wrong/);
  await pressButton('Use this field');

  await waitFor(() => expect(server.findRequests('post', '/fields')).toHaveLength(2));
  const [first, second] = server.findRequests('post', '/fields');
  expect(second.body.id).toBe(first.body.id);
});

it('offers the existing field at the user’s position', async () => {
  const { server } = renderPicker();
  server.handle('get', '/fields/duplicate', () => ({ field: createField({ name: 'Existing pitch' }) }));
  await fillNewField();

  await pressButton('I’m here');

  expect(await screen.findByText('Existing pitch')).toBeOnTheScreen();
});

it('refuses a position that is accurate only to kilometres', async () => {
  const location = createFakeLocation();
  location.getPrecisePosition.mockResolvedValue({ ...MARSEILLE, accuracyMeters: 3000 });
  renderPicker({ location });
  await fillNewField();

  await pressButton('I’m here');

  expect(await screen.findByText(/can’t get your exact position/)).toBeOnTheScreen();
});
