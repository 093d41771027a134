import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../../platform/TimePicker';
import { App } from '../../../src/App';
import type { Services } from '../../../src/services/services';
import { openRuntime } from '../../../src/state/openRuntime';
import { startQuit } from '../../../src/state/planActions';
import { purchaseSubscription } from '../../../src/state/subscriptionActions';
import { QUIZ_ANSWERS, START_DATE } from '../../support/builders';
import { createTestServices } from '../../support/testDevice';
import { getButton } from './queries';
import { emitBackPress, emitSafeArea, emitWindowSize, PORTRAIT } from './systemEvents';

type TestServices = ReturnType<typeof createTestServices>;

export type AppDriver = ReturnType<typeof createAppDriver>;

function createAppDriver({ clock, databases }: TestServices['fakes']) {
  /** Runs `emitEvent`, and waits for the renders and the database work that follow it. */
  async function dispatchEvent(emitEvent: () => void) {
    await act(async () => {
      emitEvent();
      await clock.flushTasks();
    });
    await act(clock.flushTasks);
  }

  function pressButton(name: string | RegExp) {
    return dispatchEvent(() => fireEvent.press(getButton(name)));
  }

  return {
    databases,
    dispatchEvent,
    pressButton,
    pressBack: () => dispatchEvent(emitBackPress),
    openTab: (name: string) =>
      dispatchEvent(() => fireEvent.press(screen.getByRole(/^(tab|button)$/, { name }))),
    fillField: (label: string, text: string) =>
      dispatchEvent(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    /** `time` is `HH:MM`. */
    async pickTime(label: string, time: string) {
      const timestamp = Date.parse(`2001-01-01T${time}Z`);
      if (Platform.OS === 'android') {
        mockAndroidDialogDateChange(new Date(timestamp));
        await pressButton(label);
      } else {
        await pressButton(label);
        const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
        fireEvent(wheel, 'change', { nativeEvent: { timestamp } });
      }
    },
    /** Renders after each second, because a countdown starts its next timer in an effect. */
    async advanceSeconds(secondCount: number) {
      for (let index = 0; index < secondCount; index += 1) await act(() => clock.advanceBy(1000));
    },
  };
}

async function renderApp({ services, fakes }: TestServices) {
  emitWindowSize(PORTRAIT.frame);
  render(<App services={{ ...services, TimePicker }} />);
  const app = createAppDriver(fakes);
  await app.dispatchEvent(() => emitSafeArea(PORTRAIT));
  return app;
}

export function launchNewInstall(overrides: Partial<Services> = {}) {
  return renderApp(createTestServices({ services: overrides }));
}

/** Cold-starts the app for a subscriber, at 08:00 on Day 1 of a steady taper from 3 cans. */
export async function launchWithQuit(overrides: Partial<Services> = {}) {
  const testServices = createTestServices({ services: overrides });
  const runtime = await openRuntime(testServices.services);
  const plan = { mode: 'taper', speed: 'steady', baselineCans: 3, startDate: START_DATE } as const;
  await startQuit(runtime, QUIZ_ANSWERS, plan, []);
  await purchaseSubscription(runtime);
  await runtime.close();
  return renderApp(testServices);
}
