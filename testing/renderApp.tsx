import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Modal, Platform, type AppStateStatus } from 'react-native';
import { AppProviders } from '@/components/layout/AppProviders';
import { AccountContext } from '@/hooks/core/useAccount';
import { SessionActionsContext } from '@/hooks/session/useSessionActions';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Account } from '@/services/core/account';
import { openMediaFiles } from '@/services/media/mediaFiles';
import type { OpenAccount } from '@/services/media/types';
import { openTestAccount } from './accounts';

configure({ asyncUtilTimeout: 15_000 });

/** Every screen, past sign-in, on real SQLite. */
export async function renderApp(given?: Account | OpenAccount): Promise<OpenAccount> {
  const base = given ?? (await openTestAccount());
  const account = 'media' in base ? base : { ...base, media: openMediaFiles(base.ownerId) };
  render(
    <AppProviders>
      <AccountContext value={account}>
        <SessionActionsContext value={{ syncNow: jest.fn(), signOut: jest.fn() }}>
          <AppNavigator />
        </SessionActionsContext>
      </AccountContext>
    </AppProviders>,
  );
  await settled(() => undefined);
  await screen.findByLabelText('Materials', { includeHiddenElements: true });
  return account;
}

/** Ends the app as the system does, with no chance for a last write. */
export async function endAbruptly({ db }: Account): Promise<void> {
  const write = jest.spyOn(db, 'write').mockReturnValue(new Promise(() => undefined));
  screen.unmount();
  await settled(() => undefined);
  write.mockRestore();
}

export function appBecomes(state: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener], index) => results[index]?.value.remove.mock.calls.length === 0 && listener(state));
}

/** Acts, then lets the database answer and the screen follow. */
export function settled(action: () => unknown): Promise<void> {
  return act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
}

/** Presses a button, tab, chip or row by its label. */
export async function tap(label: string | RegExp): Promise<void> {
  const control = await waitFor(() => {
    const enabled = screen
      .getAllByLabelText(label)
      .filter(({ props }) => props.onClick && !props.accessibilityState?.disabled);
    expect(enabled).toHaveLength(1);
    return enabled[0]!;
  });
  await settled(() => void fireEvent.press(control));
}

/** Presses a button of the open dialog. */
export async function answer(label: string): Promise<void> {
  const dialog = await waitFor(() => screen.UNSAFE_getByType(Modal));
  await settled(() => void fireEvent.press(within(dialog).getByLabelText(label)));
}

export async function fill(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks an option through the event that the platform's own picker sends. */
export async function select(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}, `));
  const picker = (await screen.findAllByLabelText(label)).find(({ props }) => props.items);
  if (Platform.OS === 'android') {
    const options = screen.UNSAFE_getAllByProps({ prompt: label })[0]!.props.children;
    fireEvent(picker!, 'select', {
      nativeEvent: { position: options.findIndex(({ key }: { key: string }) => key === value) },
    });
    return;
  }
  fireEvent(picker!, 'change', { nativeEvent: { newValue: value, newIndex: 0 } });
  await tap('Done');
}

/** Waits for label and value rows, such as `{ Subtotal: '1,000.00' }`. */
export async function expectFigures(figures: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(figures))
    expect(await screen.findByLabelText(`${label}: ${value}`)).toBeOnTheScreen();
}
