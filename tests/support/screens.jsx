import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '../../src/navigation/Root';
import { createPhone } from './phone';
import { utc } from './time';

/** The real screens on a fake phone, driven as a user drives them. */
export async function openScreens({ onboard = true, prepare = () => {}, ...options } = {}) {
  const phone = createPhone(options);
  // A user takes a moment between taps, which the press guard counts on.
  const pause = () => act(() => jest.advanceTimersByTime(400));
  const during = (step) => act(async () => void (await step(), await phone.clock.settle()));
  async function tap(find) {
    pause();
    await during(() => void fireEvent.press(find()));
  }

  const user = {
    phone,
    during,
    async launch() {
      await phone.launch();
      render(<Root app={phone.app} />);
      await during(() => {});
    },
    kill() {
      screen.unmount();
      phone.kill();
    },
    async press(...handles) {
      for (const handle of handles) await tap(() => screen.getByTestId(handle));
    },
    pressText: (text) => tap(() => screen.getByText(text)),
    closeSheet: () => tap(() => screen.getByLabelText('Close')),
    wait: (ms) => during(() => phone.clock.advance(ms)),
    waitUntil: (at) => during(() => phone.clock.advanceTo(utc(at))),
    goPro: () => user.press('tab-settings', 'see-pro', 'buy-lifetime'),
  };

  phone.system.permission = 'undetermined';
  prepare(phone);
  await user.launch();
  if (onboard) await user.press('onboarding-next', 'onboarding-next');
  return user;
}

export const byId = (handle) => screen.getByTestId(handle);
export const maybe = (handle) => screen.queryByTestId(handle);
