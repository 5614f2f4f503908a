import { secureStore } from '@/testing/phone/nativeModules';
import { randomUUID } from 'node:crypto';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { App } from '@/App';
import { APP_SIGN_IN_ADDRESS } from '@/models/wire';
import { startServer, type ServerProcess } from '@/server/testing/serverProcess';
import { openMediaFiles } from '@/services/media/mediaFiles';
import { CLIENT_ID, connectTo, directHttp } from '@/testing/phone/connection';
import { appBecomes, fill, tap } from '@/testing/renderApp';

const OFFLINE = 'Offline – changes saved on this phone.';
const browser = jest.mocked(openAuthSessionAsync);

let server: ServerProcess;
let connection: { online: boolean };
let owner: string;

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.dispose());
beforeEach(() => {
  jest.clearAllMocks();
  secureStore.clear();
  for (const entry of Paths.document.list()) entry.delete();
  connection = connectTo(server);
  owner = randomUUID();
});

const session = () => JSON.parse(secureStore.get('session'));
const filesIn = (folder: Directory): string[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.uri]));

/** The address that Google, by way of the return page, would reopen the app at. */
async function googleAnswer(address: string, changes: Record<string, string> = {}) {
  const asked = { ...Object.fromEntries(new URL(address).searchParams), account: owner, ...changes } as any;
  const { data } = await directHttp(server).post('/auth/local', { nonce: asked.nonce, account: asked.account });
  return `${APP_SIGN_IN_ADDRESS}#state=${asked.state}&${asked.error ? `error=${asked.error}` : `id_token=${data.idToken}`}`;
}

function googleAnswers(changes?: Record<string, string>) {
  browser.mockImplementation(async (address) => ({ type: 'success', url: await googleAnswer(address, changes) }));
}

async function signIn(account = owner) {
  googleAnswers({ account });
  await tap('Continue with Google');
  await tap('Materials');
}

async function addMaterial(name: string) {
  await tap('Add material');
  await fill({ Name: name, 'Purchase price': '10', 'Package quantity': '1' });
  await tap('Save');
  await screen.findByText(name);
}

async function expectSynced() {
  await tap('Settings');
  await screen.findByText('Everything is synced');
}

function reopen() {
  screen.unmount();
  render(<App />);
}

const lastListener = (subscribe: unknown) =>
  jest
    .mocked(subscribe as jest.Mock)
    .mock.calls.at(-1)
    .at(-1);

describe('signing in', () => {
  async function expectSignInScreen(message?: string) {
    if (message) await screen.findByText(message);
    await screen.findByRole('button', { name: 'Continue with Google', disabled: false });
    expect(screen.queryAllByRole('alert')).toHaveLength(message ? 1 : 0);
    expect(secureStore.size).toBe(0);
  }

  test('asks Google for an ID token, and opens the Dashboard', async () => {
    render(<App />);
    googleAnswers();
    await tap('Continue with Google');
    expect(await screen.findByText('No quotes this month')).toBeOnTheScreen();

    const [address, returnAddress] = browser.mock.calls[0];
    expect(returnAddress).toBe(APP_SIGN_IN_ADDRESS);
    expect(Object.fromEntries(new URL(address).searchParams)).toEqual({
      client_id: CLIENT_ID,
      redirect_uri: `${server.url}/auth/return`,
      response_type: 'id_token',
      scope: 'openid email',
      prompt: 'select_account',
      nonce: expect.stringMatching(/^[0-9a-f]{64}$/),
      state: expect.stringMatching(/^app\./),
    });
  });

  test.each(['cancel', 'dismiss', 'access_denied'])('stays on the screen, quietly, after %s', async (type) => {
    render(<App />);
    if (type === 'access_denied') googleAnswers({ error: type });
    else browser.mockResolvedValue({ type } as never);
    await tap('Continue with Google');
    await expectSignInScreen();
    expect(browser).toHaveBeenCalledTimes(1);
  });

  test('takes an answer that comes just after the browser was reported dismissed', async () => {
    render(<App />);
    browser.mockImplementation(async (address) => {
      const url = await googleAnswer(address);
      setTimeout(() => lastListener(Linking.addEventListener)({ url }), 50);
      return { type: 'dismiss' } as never;
    });
    await tap('Continue with Google');
    expect(await screen.findByText('No quotes this month')).toBeOnTheScreen();
  });

  test.each(['before', 'after'])('says so when the network fails %s Google, and can try again', async (moment) => {
    render(<App />);
    connection.online = moment === 'after';
    browser.mockImplementation(async (address) => {
      connection.online = false;
      return { type: 'success', url: await googleAnswer(address) };
    });
    await tap('Continue with Google');
    await expectSignInScreen("Can't reach sign-in, try again.");
    connection.online = true;
    await signIn();
  });

  test.each([
    [{ nonce: 'another' }, 'The sign-in was not accepted. Try again.'],
    [{ state: 'another' }, 'Google did not sign you in. Try again.'],
  ])('shows an error when the answer is for %j', async (changes, message) => {
    render(<App />);
    googleAnswers(changes);
    await tap('Continue with Google');
    await expectSignInScreen(message);
  });
});

test.each(['a reconnect', 'a return to the app'])('opens offline, and syncs on %s', async (cause) => {
  render(<App />);
  await signIn();
  connection.online = false;
  await addMaterial('Flour');
  reopen();
  await tap('Materials');
  await screen.findByText('Flour');
  await screen.findByText(OFFLINE);

  connection.online = true;
  act(() => {
    if (cause === 'a reconnect')
      [false, true].forEach((isConnected) => lastListener(NetInfo.addEventListener)({ isConnected }));
    else appBecomes('active');
  });
  await expectSynced();
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('a renewed session is kept for the next start', async () => {
  render(<App />);
  await signIn();
  const stale = { ...session(), sessionToken: 'stale' };
  secureStore.set('session', JSON.stringify(stale));
  reopen();
  await expectSynced();
  expect(session().refreshToken).not.toBe(stale.refreshToken);
});

test('an expired session keeps unsynced work for its owner, and another account sees none of it', async () => {
  render(<App />);
  await signIn();
  await directHttp(server).post('/auth/sign-out', session());
  connection.online = false;
  await addMaterial('Secret spice');
  await fill({ 'Search materials': 'Secret' });
  connection.online = true;
  await tap('Settings');
  await tap('Sync now');
  await screen.findByText(/^Your sign-in has expired/);

  await signIn(randomUUID());
  await screen.findByText('Add your first material.');
  expect(screen.getByLabelText('Search materials')).toHaveDisplayValue('');
  await expectSynced();
  await tap('Sign out');
  await tap('Yes, sign out');

  await signIn();
  await screen.findByText('Secret spice');
  await expectSynced();
});

test('an editor that was open when the session expired reopens for its owner alone, and its question goes', async () => {
  render(<App />);
  await signIn();
  await expectSynced();
  await tap('Materials');
  await tap('Add material');
  await directHttp(server).post('/auth/sign-out', session());
  await fill({ Name: 'Secret spice' });
  await tap('Cancel');
  await screen.findByText('Discard your changes?');
  appBecomes('active');
  await screen.findByText(/^Your sign-in has expired/);
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await signIn(randomUUID());
  await expectSynced();
  await tap('Sign out');
  await tap('Yes, sign out');

  googleAnswers();
  await tap('Continue with Google');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Secret spice');
});

test('an expired session that could not be forgotten at first still ends on the sign-in screen', async () => {
  render(<App />);
  await signIn();
  await expectSynced();
  await directHttp(server).post('/auth/sign-out', session());
  const forget = jest.spyOn(secureStore, 'delete').mockImplementationOnce(() => {
    throw new Error('The keychain is locked.');
  });
  await tap('Sync now');
  await tap('Try again');
  expect(await screen.findByText(/^Your sign-in has expired/)).toBeOnTheScreen();
  forget.mockRestore();
});

test('signing out warns of unsynced work, then wipes the records, the photos, the key and the session', async () => {
  render(<App />);
  await signIn();
  await addMaterial('Flour');
  await expectSynced();
  const signedIn = session();
  await openMediaFiles(signedIn.ownerId).save(randomUUID(), new Uint8Array(1));
  connection.online = false;
  await tap('Materials');
  await addMaterial('Sugar');
  await tap('Settings');
  await tap('Sign out');
  await screen.findByText(/^Not synced yet: 1 change\./);
  await tap('Cancel');
  expect(filesIn(Paths.document)).toHaveLength(3);

  await tap('Sign out');
  await screen.findByText(/^Not synced yet/);
  connection.online = true;
  fireEvent.press(screen.getByLabelText('Erase anyway'));
  await screen.findByText('Continue with Google');
  expect([filesIn(Paths.document), secureStore.size]).toEqual([[], 0]);

  await signIn();
  await screen.findByText('Flour');
  expect(screen.queryByText('Sugar')).toBeNull();
  await expect(directHttp(server).post('/auth/refresh', signedIn)).rejects.toMatchObject({ status: 401 });
});

test('a database whose key is gone is set aside, and the records come back from the server', async () => {
  render(<App />);
  await signIn();
  await addMaterial('Flour');
  await expectSynced();
  secureStore.clear();
  reopen();
  await signIn();
  await screen.findByText('Flour');
  expect(filesIn(Paths.document).filter((uri) => uri.endsWith('.db'))).toHaveLength(2);
});
