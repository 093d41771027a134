import { expect, test } from './support/app';

test.beforeEach(({ app }) => app.openScenario('plan=steady&baseline=2.5&days=0'));

test('with no logs there is no load and no crash', async ({ app }) => {
  await expect(app.getText('No load. No crash.')).toBeVisible();
});

test('one tap logs the usual drink', async ({ app }) => {
  await app.pressButton('Log my usual');

  await expect(app.getFigure('1 of 2.5 cans')).toBeVisible();
  await expect(app.getFigure('160 mg now')).toBeVisible();
});

test('Undo removes the can that was just logged', async ({ app }) => {
  await app.pressButton('Log my usual');
  await app.pressButton('Undo');

  await expect(app.getFigure('0 of 2.5 cans')).toBeVisible();
});

test('Log half appears when half a can is left', async ({ app }) => {
  await app.logCan();
  await expect(app.getButton('Log half')).toBeHidden();
  await app.logCan();
  await app.pressButton('Log half');

  await expect(app.getFigure('2.5 of 2.5 cans')).toBeVisible();
});

test('160 mg logged 5 hours ago has decayed to 80 mg', async ({ app }) => {
  await app.logCan({ time: '09:30' });

  await expect(app.getFigure('80 mg now')).toBeVisible();
});

test('a swipe deletes a log without opening it', async ({ app, page }) => {
  await app.pressButton('Log my usual');
  await app.swipeFirstLog();

  await expect(app.getFigure('0 of 2.5 cans')).toBeVisible();
  await expect(app.getFigure('0 mg now')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Undo brings back a log that its button deleted', async ({ app }) => {
  await app.pressButton('Log my usual');
  await app.pressButton(/^Delete Monster Original/);
  await expect(app.getFigure('0 of 2.5 cans')).toBeVisible();
  await app.pressButton('Undo');

  await expect(app.getFigure('1 of 2.5 cans')).toBeVisible();
});

test('editing a log changes its count', async ({ app }) => {
  await app.pressButton('Log my usual');
  await app.pressButton(/^Monster Original/);
  await app.pressButton('Increase count');
  await app.pressButton('Save');

  await expect(app.getListItems('Today’s logs')).toHaveText([/1\.5 cans.*240 mg/]);
});

test('a double tap on Save logs once', async ({ app, page }) => {
  await app.pressButton('Log a can');
  await app.getButton('Save').dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(app.getFigure('1 of 2.5 cans')).toBeVisible();
});

test('a future time is refused with a reason', async ({ app, page }) => {
  await app.pressButton('Log a can');
  await app.getField('Time').fill('18:00');
  await app.pressButton('Save');

  await expect(page.getByRole('alert')).toHaveText(/in the future/);
  await expect(app.getField('Time')).toHaveValue('18:00');
});

test('a failed write keeps the sheet open for another try', async ({ app, page }) => {
  await app.pressButton('Log a can');
  await app.pressButton('Increase count');
  await app.setBehavior('Database', 'diskFull');
  await app.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText(/Couldn’t save/);
  await app.setBehavior('Database', 'working');
  await app.pressButton('Save');

  await expect(app.getFigure('1.5 of 2.5 cans')).toBeVisible();
});

test('coffee adds to the load and not to the cans', async ({ app }) => {
  await app.logCan({ drink: 'brewed coffee' });

  await expect(app.getFigure('96 mg now')).toBeVisible();
  await expect(app.getFigure('0 of 2.5 cans')).toBeVisible();
});

test('a custom drink logged 5 times is listed first', async ({ app, page }) => {
  await app.logCan();
  await app.pressButton('Log a can');
  await app.addCustomDrink('Garage Special');
  await app.pressButton('Save');
  for (let index = 0; index < 4; index += 1) await app.logCan({ drink: 'garage' });
  await app.pressButton('Log a can');

  await expect(page.getByRole('radio').first()).toHaveText(/^Garage Special/);
});

test('search finds a brand however it is typed', async ({ app, page }) => {
  const brandsByQuery = { redbull: /^Red Bull/, celcius: /^Celsius/, 'ALANI NU': /^Alani Nu/ };
  await app.pressButton('Log a can');

  for (const [query, brand] of Object.entries(brandsByQuery)) {
    await app.getField('Search drinks').fill(query);
    await expect(page.getByRole('radio').first()).toHaveText(brand);
  }
});

test('a corrected copy of an espresso keeps its volume under 50 ml', async ({ app, page }) => {
  await app.pressButton('Log a can');
  await app.getField('Search drinks').fill('espresso');
  await app.pressButton('Correct the mg');
  await app.getField('Caffeine in mg').fill('75');
  await app.pressButton('Save drink');

  await expect(page.getByRole('radio', { name: /Espresso.*1 fl oz.*75 mg/ })).toBeChecked();
});

test('closing the drink editor with typed text asks first', async ({ app, page }) => {
  await app.pressButton('Log a can');
  await app.pressButton('Add custom');
  await app.getField('Name').fill('Garage');
  await page
    .getByRole('dialog', { name: 'Custom drink' })
    .getByRole('button', { name: 'Close' })
    .click();
  await app.pressButton('Keep editing');

  await expect(app.getField('Name')).toHaveValue('Garage');
});

test('dragging across the curve reads out the time and the load', async ({ app, page }) => {
  await app.pressButton('Log my usual');
  await expect(app.getFigure('160 mg now')).toBeVisible();
  const box = (await page.getByRole('img', { name: /^Caffeine curve/ }).boundingBox())!;
  await page.mouse.move(box.x + 20, box.y + 50);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * 0.75, box.y + 50, { steps: 4 });

  await expect(app.getText(/^8:\d\d\sPM · (69|70) mg$/)).toBeVisible();
});

test('the Log sheet shows the crash and the bedtime load before saving', async ({ app, page }) => {
  await app.pressButton('Log a can');

  await expect(page.getByRole('dialog')).toContainText(/Crash at about 7:30\sPM\.49 mg at bedtime/);
});

test('a can that would break the day offers Panic first', async ({ app, page }) => {
  await app.logCan();
  await app.logCan();
  await app.pressButton('Log a can');
  await expect(app.getText('Monster Original breaks the day: 3 cans against 2.5.')).toBeVisible();
  await app.pressButton(/^Panic first/);

  await expect(page.getByRole('timer')).toBeVisible();
});

test('a link opens the Log sheet and logs nothing', async ({ app }) => {
  await app.pressDevButton('Open the Log link');
  await app.pressButton('Close');

  await expect(app.getFigure('0 of 2.5 cans')).toBeVisible();
});

test('the dose notice is in view before saving', async ({ app }) => {
  await app.logCan();
  await app.logCan();
  await app.pressButton('Log a can');

  await expect(app.getText('480 mg today is over the 400 mg')).toBeInViewport();
});
