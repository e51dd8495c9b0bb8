// Ways in which a phone draws text otherwise than the preview does.
import { screen } from '@testing-library/react-native';
import { Dimensions, processColor, StyleSheet } from 'react-native';
import { goTo, launchApp, tap, typeInto } from './fixtures/app';

const styleOf = element => StyleSheet.flatten(element.props.style);

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({
    window: { width: 320, height: 568, scale: 2, fontScale: 2 },
  });
});

test('a line stops growing where its letters do, and the system enlarges neither again', async () => {
  await launchApp({ route: 'QuickPayLookup' });
  const title = screen.getByRole('heading', { name: 'Quick Pay' });
  const button = screen.getByText('Find meter');
  const field = screen.getByLabelText('Consumer number');
  expect(title).toHaveStyle({ fontSize: 18 * 1.3, lineHeight: 32 });
  expect(button).toHaveStyle({ fontSize: 16 * 1.6, lineHeight: 39 });
  expect(field).toHaveStyle({ fontSize: 16 * 1.6 });
  for (const text of [title, button, field])
    expect(text).toHaveProp('allowFontScaling', false);
});

test('a unit leaves the height of the line to its figure', async () => {
  await launchApp({ signedIn: true });
  await goTo('Plan', { meterId: 'meter-1' });
  expect(styleOf(screen.getByText('per SCM')).lineHeight).toBeUndefined();
});

test("the field over a code's boxes is clear, in a colour that Android does not take for none", async () => {
  await launchApp({ route: 'SignIn' });
  await typeInto(/^Mobile number/, '9876543210');
  await tap('Send code');
  const colour = processColor(
    styleOf(screen.getByLabelText('6-digit code')).color,
  );
  expect(colour >>> 24).toBe(0);
  expect(colour).not.toBe(0);
});
