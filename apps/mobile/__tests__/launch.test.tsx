import { screen } from '@testing-library/react-native';
import { launchApp, storedOnDevice } from './fixtures/app';

test('a fresh install opens on Welcome and stores nothing', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Quick Pay' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(storedOnDevice()).toEqual([]);
});
