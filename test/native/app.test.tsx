import { fireEvent, screen, within } from '@testing-library/react-native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { createFakeLinks } from '../../dev/fakes/fakeLinks';
import { SAVE_FAILED_MESSAGE } from '../../src/screens/hooks/useAsyncAction';
import { launchNewInstall, launchWithQuit, type AppDriver } from './support/app';
import { getButton, getContainer, listAnnouncements, queryHeading } from './support/queries';
import {
  emitKeyboardHide,
  emitKeyboardShow,
  emitSafeArea,
  emitWindowSize,
  KEYBOARD_HEIGHT,
  LANDSCAPE,
  PORTRAIT,
} from './support/systemEvents';

describe('onboarding and logging', () => {
  async function answerQuiz(app: AppDriver) {
    await app.pressButton('Get my Crash Score');
    await app.fillField('Cans per day', '4');
    await app.pressButton('Next');
    await app.fillField('Search drinks', 'Monster Original');
    await app.pressButton('Next');
    await app.fillField('Price per can', '2.50');
    await app.pressButton('Next');
    await app.pickTime('Usual time of the last can', '17:30');
    await app.pressButton('Next');
    await app.fillField('Hours slept', '6');
    await app.pickTime('Usual bedtime', '22:45');
    await app.pressButton('Next');
    await app.fillField('Wrecked mornings per week', '5');
    await app.pressButton('Next');
  }

  test('a new install completes onboarding and logs a can', async () => {
    const app = await launchNewInstall();
    await answerQuiz(app);
    await app.pressButton('Choose your quit');
    await app.pressButton('Start my quit');
    await app.pressButton('Continue without subscribing');
    await app.pressButton('Log a can');
    await app.pressButton('Save');
    expect(getButton('Delete Monster Original at 08:00')).toBeOnTheScreen();
  });

  test('the Crash Score uses the bedtime from the time picker', async () => {
    await answerQuiz(await launchNewInstall());
    expect(screen.getByText('Estimate for 22:45')).toBeOnTheScreen();
  });

  test('a log is saved with the time from the time picker', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Log a can');
    await app.pickTime('Time', '06:15');
    await app.pressButton('Save');
    expect(getButton('Delete Monster Original at 06:15')).toBeOnTheScreen();
  });

  test('Delete all returns to Welcome while every tab is mounted', async () => {
    const app = await launchWithQuit();
    for (const name of ['Plan', 'Coach', 'Lessons', 'Me']) await app.openTab(name);
    await app.pressButton('Delete all data');
    await app.pressButton('Delete all');
    expect(getButton('Get my Crash Score')).toBeOnTheScreen();
  });
});

describe('safe area', () => {
  const { top, bottom } = PORTRAIT.insets;

  test('a screen is padded by the top and bottom insets', async () => {
    await launchNewInstall();
    expect(getContainer('main')).toHaveStyle({ paddingTop: top, paddingBottom: bottom });
  });

  test('a screen is padded by the side insets after a rotation', async () => {
    const app = await launchNewInstall();
    await app.dispatchEvent(() => {
      emitWindowSize(LANDSCAPE.frame);
      emitSafeArea(LANDSCAPE);
    });
    const { left, right } = LANDSCAPE.insets;
    expect(getContainer('main')).toHaveStyle({ paddingLeft: left, paddingRight: right });
  });

  test('in a tab, only the tab bar is padded by the bottom inset', async () => {
    await launchWithQuit();
    expect(getContainer('tablist')).toHaveStyle({ paddingBottom: bottom });
    expect(getContainer('main')).toHaveStyle({ paddingBottom: 0 });
  });

  test('a sheet stays inside the top and bottom insets', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Log a can');
    const { marginTop, paddingBottom } = StyleSheet.flatten(getContainer('dialog').props.style);
    expect(marginTop).toBeGreaterThanOrEqual(top);
    expect(paddingBottom).toBe(bottom);
  });
});

describe('keyboard avoidance', () => {
  /** Lays out the topmost `KeyboardAvoidingView`, shows the keyboard and returns the native view. */
  async function showKeyboard(app: AppDriver, viewHeight = PORTRAIT.frame.height) {
    const view = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
    const layout = { ...PORTRAIT.frame, height: viewHeight };
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist: jest.fn() });
    await app.dispatchEvent(emitKeyboardShow);
    return view;
  }

  test('the quiz keeps Next above the keyboard', async () => {
    const app = await launchNewInstall();
    await app.pressButton('Get my Crash Score');
    const view = await showKeyboard(app);
    expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(view).toContainElement(getButton('Next'));
  });

  test('a form in a Modal keeps its submit button above the keyboard', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Log a can');
    await app.pressButton('Add custom');
    const view = await showKeyboard(app);
    expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    expect(view).toContainElement(getButton('Save drink'));
  });

  test('the chat is padded only by the part of the keyboard above the tab bar', async () => {
    const tabBarHeight = 90;
    const app = await launchWithQuit();
    await app.openTab('Coach');
    const view = await showKeyboard(app, PORTRAIT.frame.height - tabBarHeight);
    expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - tabBarHeight });
    expect(view).toContainElement(getButton('Send'));
  });

  test('the Log sheet removes the padding when the keyboard hides', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Log a can');
    const view = await showKeyboard(app);
    expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
    await app.dispatchEvent(emitKeyboardHide);
    expect(view).toHaveStyle({ paddingBottom: 0 });
  });
});

describe('screen reader announcements', () => {
  test('a field error is announced', async () => {
    const app = await launchNewInstall();
    await app.pressButton('Get my Crash Score');
    await app.pressButton('Next');
    expect(listAnnouncements().at(-1)).toBe('Enter a number.');
  });

  test('a failed save is announced', async () => {
    const app = await launchWithQuit();
    app.databases.failStatement(1);
    await app.pressButton('Log my usual');
    expect(listAnnouncements()).toEqual([SAVE_FAILED_MESSAGE]);
  });

  test('a log is announced with its Undo', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Log my usual');
    expect(listAnnouncements()).toEqual(['Logged 160 mg. Undo is available.']);
  });

  test('the Panic timer is announced once a minute', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Panic');
    await app.advanceSeconds(125);
    const timerAnnouncements = listAnnouncements().filter((text) => text.endsWith(' left'));
    expect(timerAnnouncements).toEqual(['10 minutes left', '9 minutes left', '8 minutes left']);
  });

  test('a coach reply is announced once, in full', async () => {
    const app = await launchWithQuit();
    await app.openTab('Coach');
    await app.fillField('Message', 'how much have i saved');
    await app.pressButton('Send');
    const reply = within(screen.getByLabelText('The Sergeant'));
    expect(listAnnouncements()).toHaveLength(1);
    expect(reply.getByText(listAnnouncements()[0])).toBeOnTheScreen();
  });
});

describe('cold start from an app link', () => {
  function launchFromLink(url: string) {
    return launchWithQuit({ links: { ...createFakeLinks(), getInitialUrl: async () => url } });
  }

  test.each([
    ['caffeinequit://log', 'Log a can'],
    ['caffeinequit://panic', 'Hold the line'],
  ])('%s opens "%s"', async (url, expectedHeading) => {
    await launchFromLink(url);
    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });

  test('a log link writes no log', async () => {
    const app = await launchFromLink('caffeinequit://log?count=2');
    await app.pressButton('Close');
    expect(screen.getByText(/^Nothing logged today/)).toBeOnTheScreen();
  });
});
