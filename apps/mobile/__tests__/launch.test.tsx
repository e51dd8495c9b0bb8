import { screen } from '@testing-library/react-native';
import {
  launchApp,
  relaunchApp,
  setOnline,
  storedOnDevice,
  tap,
} from './fixtures/app';
import { supplier } from './fixtures/standIn';

test('a fresh install opens on Welcome and stores nothing', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Quick Pay' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(storedOnDevice()).toEqual([]);
});

test('the theme can be changed without an account, and is remembered', async () => {
  await launchApp();
  await tap('Switch to light theme');
  await relaunchApp();
  expect(
    screen.getByRole('button', { name: 'Switch to dark theme' }),
  ).toBeOnTheScreen();
});

test("a guest keeps the server's newer helpline for when they are offline", async () => {
  supplier.helpline = '1906';
  await launchApp();
  await setOnline(false);
  await relaunchApp();
  await tap(/Smell gas/);
  expect(screen.getAllByText(/1906/)).not.toEqual([]);
});
