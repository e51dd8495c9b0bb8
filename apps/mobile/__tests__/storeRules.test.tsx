import { Linking } from 'react-native';
import notices from '../src/assets/notices.json';
import { launchApp, tap } from './fixtures/app';
import { supplier } from './fixtures/standIn';
import { hides, shows } from './fixtures/topUp';

beforeEach(() => void jest.useFakeTimers());

describe.each([
  ['Welcome', {}],
  ['Settings', { signedIn: true, route: 'Settings' }],
])('%s', (_name, launch) => {
  test("opens the supplier's privacy policy", async () => {
    await launchApp(launch);
    await tap('Privacy policy', 'link');
    expect(Linking.openURL).toHaveBeenCalledWith(supplier.privacyPolicyUrl);
  });

  test('has no dead link while the supplier has no policy', async () => {
    delete supplier.privacyPolicyUrl;
    await launchApp(launch);
    hides('Privacy policy');
  });
});

test("a library's copyright and terms can be read from Settings", async () => {
  const [work] = notices.works;
  await launchApp({ signedIn: true, route: 'Settings' });
  await tap('Open-source licences');
  await tap(new RegExp(`^${work.name}`));
  shows(`${work.heading} ${notices.terms[work.terms]}`);
});
