import { test as baseTest, expect, type FileChooser, type Page } from '@playwright/test';

/** A Friday afternoon in New York, the default time zone of the tests. */
const DEFAULT_TIME = '2027-01-08T14:30:00-05:00';

const DEFAULT_ANSWERS = {
  cans: '4',
  drink: 'Monster Original',
  price: '2.50',
  lastCanTime: '16:00',
  sleepHours: '6',
  bedtime: '',
  mornings: '5',
};

/** Drives the app as a user would: by role and accessible name. */
export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const getFigure = (name: string | RegExp) => page.getByRole('group', { name, exact: true });
  const getHeading = (name: string | RegExp) => page.getByRole('heading', { name, exact: true });
  const getRadio = (name: string | RegExp) => page.getByRole('radio', { name });
  const getSwitch = (name: string) => page.getByRole('switch', { name });
  const getListItems = (name: string) =>
    page.getByRole('list', { name, exact: true }).getByRole('listitem');
  /** Leaves out the screens that stay mounted under the current one. */
  const getText = (text: string | RegExp) =>
    page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
  const pressButton = (name: string | RegExp) => getButton(name).click();

  async function runInDevPanel(action: (panel: ReturnType<Page['getByRole']>) => Promise<unknown>) {
    const panel = page.getByRole('complementary', { name: 'Dev panel' });
    // An open dialog covers the panel and traps the focus, so this sends the event directly.
    await panel.locator('summary').dispatchEvent('click');
    await action(panel);
    await panel.locator('summary').dispatchEvent('click');
  }

  async function answerQuiz(overrides = {}, onQuestion = async (_name: string) => {}) {
    const answers = { ...DEFAULT_ANSWERS, ...overrides };
    const questions = {
      cans: [['Cans per day', answers.cans]],
      drink: [['Search drinks', answers.drink]],
      price: [['Price per can', answers.price]],
      'last-can': [['Usual time of the last can', answers.lastCanTime]],
      sleep: [
        ['Hours slept', answers.sleepHours],
        ['Usual bedtime', answers.bedtime],
      ],
      mornings: [['Wrecked mornings per week', answers.mornings]],
    };
    await pressButton('Get my Crash Score');
    for (const [name, fields] of Object.entries(questions)) {
      for (const [label, text] of fields) if (text) await getField(label!).fill(text);
      await onQuestion(name);
      await pressButton('Next');
    }
  }

  return {
    page,
    getButton,
    getField,
    getFigure,
    getHeading,
    getListItems,
    getRadio,
    getSwitch,
    getText,
    pressButton,
    answerQuiz,
    getReplies: () => page.getByRole('article', { name: 'The Sergeant' }),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    async openNewInstall(time = DEFAULT_TIME) {
      await page.clock.install({ time });
      await page.goto('/');
    },
    async openScenario(query: string, time = DEFAULT_TIME) {
      await page.clock.install({ time });
      await page.goto(`/?${query}`);
      await expect(getButton('Log my usual')).toBeVisible();
    },
    /** Jumps ahead to `time` with the app in the foreground. */
    async advanceClockTo(time: string) {
      await page.clock.fastForward(Date.parse(time) - (await page.evaluate(() => Date.now())));
    },
    async logCan({ drink = '', day = '', time = '' } = {}) {
      await pressButton('Log a can');
      if (drink) await getField('Search drinks').fill(drink);
      if (day) await getRadio(day).click();
      if (time) await getField('Time').fill(time);
      await pressButton('Save');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    /** From Day `firstDayNumber` on, logs each day's cans and moves to the next day. */
    async completeDays(firstDayNumber: number, cansByDay: number[]) {
      for (const [index, cans] of cansByDay.entries()) {
        for (let count = 1; count <= cans; count += 1) {
          await pressButton('Log my usual');
          await expect(getFigure(new RegExp(`^${count} of .* cans$`))).toBeVisible();
        }
        await page.clock.fastForward('24:00:00');
        await expect(getHeading(`Day ${firstDayNumber + index + 1}`)).toBeVisible();
      }
    },
    async swipeFirstLog() {
      const box = (await getListItems('Today’s logs').first().boundingBox())!;
      await page.mouse.move(box.x + box.width * 0.7, box.y + 15);
      await page.mouse.down();
      await page.mouse.move(box.x + 20, box.y + 15, { steps: 12 });
      await page.mouse.up();
    },
    async addCustomDrink(name: string, caffeineMg = '200', volumeMl = '330') {
      await pressButton('Add custom');
      await getField('Name').fill(name);
      await getField('Caffeine in mg').fill(caffeineMg);
      await getField('Volume in ml').fill(volumeMl);
      await pressButton('Save drink');
    },
    async sendMessage(text: string) {
      await getField('Message').fill(text);
      await pressButton('Send');
      await expect(page.getByRole('article').last()).toHaveAccessibleName('The Sergeant');
    },
    async downloadFile(buttonName: RegExp) {
      const download = page.waitForEvent('download');
      await pressButton(buttonName);
      return (await download).path();
    },
    async pickBackup(file: Parameters<FileChooser['setFiles']>[0]) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(/^Restore from a file/);
      await (await fileChooser).setFiles(file);
    },
    setBehavior: (name: string, behavior: string) =>
      runInDevPanel((panel) =>
        panel.getByRole('combobox', { name, exact: true }).selectOption(behavior),
      ),
    pressDevButton: (name: string) =>
      runInDevPanel((panel) => panel.getByRole('button', { name }).dispatchEvent('click')),
    expectFakeOutput: (name: string, expected: string | RegExp) =>
      runInDevPanel((panel) => expect(panel.getByRole('status', { name })).toHaveText(expected)),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** The `app` fixture also fails a test in which the page throws. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
