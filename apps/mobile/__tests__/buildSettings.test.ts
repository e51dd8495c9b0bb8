import { readBuildSettings } from '../buildSettings';
import { readCheckoutLink } from '../src/device/checkoutLinks';

const RELEASE = {
  APP_SERVER_URL: 'https://gas.example/',
  APP_HELPLINE: ' 1800 123 456 ',
};

test('a release takes its settings from the environment', () => {
  expect(readBuildSettings(RELEASE, true)).toEqual({
    serverUrl: 'https://gas.example',
    helpline: '1800 123 456',
    sentryDsn: '',
  });
});

test.each([
  ['APP_SERVER_URL', undefined],
  ['APP_SERVER_URL', 'http://gas.example'],
  ['APP_HELPLINE', undefined],
  ['APP_HELPLINE', 'soon'],
])('a release with %s set to %j is refused by name', (name, value) => {
  expect(() => readBuildSettings({ ...RELEASE, [name]: value }, true)).toThrow(
    name,
  );
});

test('a release loads no plain HTTP page in the payment sheet', () => {
  const { serverUrl } = readBuildSettings(RELEASE, true);
  expect(readCheckoutLink('http://bank.example/pay', serverUrl)).toEqual({
    kind: 'barred',
  });
});
