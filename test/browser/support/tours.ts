import { expect, type AppDriver } from './app';

type Tour = (app: AppDriver, visitScreen: (name: string) => Promise<void>) => Promise<void>;

const tourOnboarding: Tour = async (app, visitScreen) => {
  await app.openNewInstall();
  await expect(app.getButton('Get my Crash Score')).toBeVisible();
  await visitScreen('welcome');
  await app.answerQuiz({ bedtime: '23:00' }, (name) => visitScreen(`quiz-${name}`));
  await visitScreen('crash-score');
  await app.pressButton('Choose your quit');
  await visitScreen('quit-choice-taper');
  await app.getRadio('Cold turkey').click();
  await app.page.getByRole('checkbox', { name: 'On medication' }).click();
  await visitScreen('quit-choice-cold');
  await app.setBehavior('Store', 'unreachable');
  await app.pressButton('Start my quit');
  await expect(app.getButton('Try again')).toBeVisible();
  await visitScreen('paywall-unavailable');
  await app.setBehavior('Store', 'renews');
  await app.pressButton('Try again');
  await expect(app.getButton('Start trial')).toBeVisible();
  await visitScreen('paywall');
  await app.page.getByRole('link', { name: 'Privacy policy' }).click();
  await visitScreen('privacy');
  await app.pressButton('Close');
  await app.pressButton('Continue without subscribing');
  await expect(app.getHeading('Day 1')).toBeVisible();
  await visitScreen('today-first-day');
  await app.openTab('Plan');
  await visitScreen('plan-cold');
  await app.openTab('Coach');
  await visitScreen('coach-locked');
  await app.openTab('Today');
  await app.pressButton('Streak 0');
  await visitScreen('progress-empty');
};

const tourLogging: Tour = async (app, visitScreen) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2');
  await app.logCan({ time: '07:30' });
  await app.logCan({ time: '12:40' });
  await visitScreen('today-undo');
  await app.page.clock.fastForward('00:15');
  await visitScreen('today');
  await app.openTab('Plan');
  await visitScreen('plan');
  await app.pressButton('Switch plan');
  await visitScreen('switch-plan');
  await app.pressButton('Close');
  await app.openTab('Today');
  await app.pressButton('Streak 11');
  await visitScreen('progress');
  await app.pressButton(/January 6: Clean/);
  await visitScreen('progress-day');
  await app.pressButton('Close');
  await app.getText(/^Next: First craving/).scrollIntoViewIfNeeded();
  await visitScreen('progress-end');
  await app.pressButton('Back');
  await app.pressButton('Log a can');
  await visitScreen('log');
  await app.addCustomDrink('', '900', '');
  await visitScreen('drink-editor-errors');
  await app.getField('Name').fill('Garage Special');
  await app.getField('Caffeine in mg').fill('600');
  await app.getField('Volume in ml').fill('500');
  await app.pressButton('Save drink');
  await app.pressButton('Increase count');
  await app.pressButton('Save');
  await expect(app.getButton('Undo')).toBeVisible();
  await visitScreen('today-over');
  await app.pressButton('Get help');
  await visitScreen('help');
};

const tourSergeant: Tour = async (app, visitScreen) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2');
  await app.openTab('Coach');
  await expect(app.getText('Full coach needs a supported device.')).toBeVisible();
  await visitScreen('coach-empty');
  await app.sendMessage('how much have i saved');
  await app.sendMessage('dying for a monster rn');
  await visitScreen('coach');
  await app.sendMessage('im pregnant');
  await visitScreen('coach-caution');
  await app.sendMessage('i have chest pain');
  await visitScreen('coach-urgent');
  await app.openTab('Lessons');
  await visitScreen('lessons');
  await app.pressButton('Panic');
  await expect(app.page.getByRole('timer')).toBeVisible();
  await app.page.clock.fastForward('02:18');
  await visitScreen('panic');
  await app.pressButton('Done');
  await visitScreen('panic-question');
  await app.pressButton('Yes');
  await app.getRadio('Stress').click();
  await visitScreen('panic-held');
  await app.pressButton('Back to it');
  await app.pressButton(/^Lesson 1:/);
  await visitScreen('lesson');
};

const tourLateQuit: Tour = async (app, visitScreen) => {
  await app.openScenario('plan=hard&baseline=3&days=15&cans=1');
  await app.pressDevButton('+1 week');
  await expect(app.getButton('Slipped')).toBeVisible();
  await visitScreen('today-roll-call');
  await app.pressButton('Slipped');
  await app.page.getByRole('checkbox').first().click();
  await visitScreen('roll-call-days');
  await app.pressButton('Save');
  await expect(app.getButton('Dismiss milestone')).toBeVisible();
  await visitScreen('today-milestone');
  await app.openTab('Plan');
  await visitScreen('plan-floor');
  await app.pressButton('Cut the tail');
  await visitScreen('cut-the-tail');
  await app.pressButton('Accept');
  await expect(app.getHeading('Tail cut')).toBeVisible();
  await visitScreen('plan-tail-cut');
};

const tourSettings: Tour = async (app, visitScreen) => {
  await app.openScenario('plan=steady&baseline=3&days=11&cans=2');
  await app.openTab('Me');
  await visitScreen('me');
  const sheets = {
    'me-answers': /^Quiz answers/,
    'me-drinks': /^Custom drinks/,
    'me-half-life': /^Caffeine half-life/,
    'me-day-end': /^Day end/,
    'me-reminders': /^Reminder times/,
  };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await app.pressButton(buttonName);
    await visitScreen(name);
    await app.pressButton('Close');
  }
  await app.getSwitch('iCloud sync').click();
  await expect(app.getText(/^Last synced/)).toBeVisible();
  await app.pressDevButton('Wipe from another device');
  await app.getButton('Keep it here only').scrollIntoViewIfNeeded();
  await visitScreen('me-sync-decision');
  const backupPath = await app.downloadFile(/^Export backup/);
  await app.setBehavior('Time picker', 'throws');
  await app.pressButton(/^Reminder times/);
  await visitScreen('render-error');
  await app.pressButton('Delete all data');
  await visitScreen('delete-all');
  await app.pressButton('Delete all');
  await expect(app.getButton('Get my Crash Score')).toBeVisible();
  await app.pickBackup(backupPath);
  await expect(app.getButton('Restore')).toBeVisible();
  await visitScreen('restore');
};

/** Together, these visit every screen and its main states. */
export const TOURS = {
  onboarding: tourOnboarding,
  logging: tourLogging,
  sergeant: tourSergeant,
  'late quit': tourLateQuit,
  settings: tourSettings,
};
