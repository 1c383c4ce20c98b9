import { act, screen, userEvent, within } from '@testing-library/react-native';

import { createField, createProfile } from '@test/factories';
import { createFakeLocation, MARSEILLE } from '@test/fakeLocation';
import { createFakeServer, renderWithProviders } from '@test/renderWithProviders';

import { CourtsScreen } from './CourtsScreen';

const NEAR_FIELD = createField({ name: 'Near court', ...MARSEILLE });
const FAR_FIELD = createField({ name: 'Far court', lat: 43.5, lng: MARSEILLE.lng });

async function renderCourts(data, location = createFakeLocation()) {
  const view = renderWithProviders(
    <CourtsScreen />,
    { location },
    { profile: createProfile(), server: createFakeServer(data) },
  );
  await screen.findByText(/OpenStreetMap|no other court/);
  return view;
}

function getFirstCard() {
  return within(screen.getAllByTestId('court-card')[0]);
}

it('lists the nearest favorite first', async () => {
  await renderCourts({ favorites: [FAR_FIELD, NEAR_FIELD] });

  expect(getFirstCard().getByText('Near court')).toBeOnTheScreen();
});

it('reorders the favorites when the user moves', async () => {
  const location = createFakeLocation();
  await renderCourts({ favorites: [NEAR_FIELD, FAR_FIELD] }, location);

  await act(async () => location.moveTo({ lat: FAR_FIELD.lat, lng: FAR_FIELD.lng }));

  expect(getFirstCard().getByText('Far court')).toBeOnTheScreen();
});

it('does not suggest a pitch that is already a favorite', async () => {
  await renderCourts({ favorites: [NEAR_FIELD], fields: [NEAR_FIELD, FAR_FIELD] });

  expect(screen.getAllByText('Near court')).toHaveLength(1);
});

it('moves a starred pitch to the favorites', async () => {
  const { server } = await renderCourts({ fields: [NEAR_FIELD] });
  server.handle('put', '/me/favorites/{fieldId}', () => void (server.data.favorites = [NEAR_FIELD]));

  await userEvent.press(screen.getByRole('button', { name: 'Add Near court to favorites' }));

  expect(await screen.findByTestId('court-card')).toHaveTextContent(/Near court/);
});

it('reports a favorite that could not be saved', async () => {
  const { server } = await renderCourts({ fields: [NEAR_FIELD] });
  server.outage = 'timeout';

  await userEvent.press(screen.getByRole('button', { name: 'Add Near court to favorites' }));

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});
