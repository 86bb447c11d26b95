import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import '../index';
import { advanceTime, openTab, pressButton } from './support/render-app';
import { createSqlJsConnection, createSqlJsDatabase } from './support/sql-js-connection';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('the release entry point', () => {
  it('starts without the billing module and reports the store as unreachable', async () => {
    jest.mocked(openDatabaseAsync).mockResolvedValue(createSqlJsConnection(await createSqlJsDatabase()));
    const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;

    await render(<RootComponent />);
    await advanceTime();
    expect(await screen.findByText('No recipes yet — add your first')).toBeOnTheScreen();

    await openTab('Settings');
    await pressButton('Unlock Cookbook Pack');
    expect(screen.getByText(/Couldn’t reach the store/)).toBeOnTheScreen();
  });
});
