import { screen } from '@testing-library/react-native';
import { SAVE_FAILED_MESSAGE } from '../../src/screens/hooks/useAsyncAction';
import { launchWithQuit } from './support/app';

const FLAG_BUTTON_NAME = 'Set flag: Pregnant or breastfeeding';

async function launchWithCaution() {
  const app = await launchWithQuit();
  await app.openTab('Coach');
  await app.fillField('Message', 'im pregnant');
  await app.pressButton('Send');
  return app;
}

test("pressing a caution's flag button shows that the flag is set", async () => {
  const app = await launchWithCaution();
  await app.pressButton(FLAG_BUTTON_NAME);
  expect(screen.getByText(/^Health flag set: Pregnant/)).toBeOnTheScreen();
});

test('a failed write of the flag is shown', async () => {
  const app = await launchWithCaution();
  app.databases.failStatement(1);
  await app.pressButton(FLAG_BUTTON_NAME);
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
});
