import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { GUEST_ROUTES } from '../../../src/navigation/screens';
import { device, PHONES } from '../../support/native';

beforeAll(() => GUEST_ROUTES.Onboarding.screen.preload());

test.each(PHONES)('a build without Firebase starts on %s', async os => {
  device.reset(os);
  device.notifications.setFirebase(false);
  render(<App />);
  expect(await screen.findByText('A footpath into Ukrainian')).toBeOnTheScreen();
});
