import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createField, createGame, createProfile } from '@test/factories';
import { createFakeServer, renderWithProviders } from '@test/renderWithProviders';

import { OrganizeScreen } from './OrganizeScreen';

const Stack = createNativeStackNavigator();
const NEAR_FIELD = createField({ name: 'Near field' });
const FAR_FIELD = createField({ name: 'Far field', lat: 43.5 });

function DetailScreen() {
  return <Text>Game detail</Text>;
}

async function renderForm(favorites = [FAR_FIELD, NEAR_FIELD]) {
  const server = createFakeServer({ favorites });
  server.handle('post', '/games', ({ body }) => createGame({ id: body.id }));
  const view = renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Organize" component={OrganizeScreen} />
      <Stack.Screen name="GameDetail" component={DetailScreen} />
    </Stack.Navigator>,
    {},
    { server, profile: createProfile({ level: 'expert' }) },
  );
  await screen.findByText(favorites.length > 0 ? NEAR_FIELD.name : 'Choose a field');
  return view;
}

const pressPublish = () => fireEvent.press(screen.getByRole('button', { name: 'Publish game' }));
const listSentGames = (server) => server.findRequests('post', '/games').map(({ body }) => body);

it('publishes in one tap, on the nearest favorite and at the user’s level', async () => {
  const { server } = await renderForm();

  pressPublish();

  await screen.findByText('Game detail');
  expect(listSentGames(server)).toMatchObject([
    { fieldId: NEAR_FIELD.id, level: 'expert', maxPlayers: 6, visibility: 'public' },
  ]);
});

it('asks for a field before sending', async () => {
  const { server } = await renderForm([]);

  pressPublish();

  expect(await screen.findByText('Choose where you will play.')).toBeOnTheScreen();
  expect(listSentGames(server)).toEqual([]);
});

it('shows a refused start until another day is selected', async () => {
  const { server } = await renderForm();
  server.refuse('post', '/games', 422, 'start_does_not_exist');
  pressPublish();
  await screen.findByText(/The clocks change/);

  fireEvent.press(screen.getAllByRole('radio')[2]);

  expect(screen.queryByText(/The clocks change/)).toBeNull();
});

it('sends the same id and content on a retry after a timeout', async () => {
  const { server } = await renderForm();
  fireEvent.press(screen.getByRole('radio', { name: 'Friends only' }));
  server.outage = 'timeout';
  pressPublish();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.outage = null;
  fireEvent.press(retryButton);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish game' })).toBeEnabled());

  pressPublish();

  await screen.findByText('Game detail');
  const [firstAttempt, secondAttempt] = listSentGames(server);
  expect(secondAttempt).toEqual({ ...firstAttempt, visibility: 'friends' });
});

it('disables Publish offline', async () => {
  const { network } = await renderForm();

  await network.setIsOnline(false);

  expect(screen.getByRole('button', { name: 'Publish game' })).toBeDisabled();
});
