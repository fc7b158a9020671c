import { render, screen } from '@testing-library/react-native';

import { App } from '../../../App';
import { GUEST_ROUTES } from '../../../src/navigation/screens';
import { device } from '../../support/native';

beforeAll(() => GUEST_ROUTES.Onboarding.screen.preload());
beforeEach(device.reset);

test.each(['ios', 'android'] as const)('a build without Firebase starts on %s', async os => {
  device.system.become(os);
  device.notifications.setFirebase(false);
  render(<App />);
  expect(await screen.findByText('A footpath into Ukrainian')).toBeOnTheScreen();
});
