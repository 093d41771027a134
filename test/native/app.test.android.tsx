import { mockAndroidDialogDismissal } from '@react-native-community/datetimepicker/jest';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createCloudService } from '../../platform/cloud';
import { launchNewInstall, launchWithQuit } from './support/app';
import { getButton, queryHeading } from './support/queries';

describe('back button', () => {
  async function openDrinkEditor() {
    const app = await launchWithQuit();
    await app.pressButton('Log a can');
    await app.pressButton('Add custom');
    return app;
  }

  test('returns to the previous quiz question with its answer', async () => {
    const app = await launchNewInstall();
    await app.pressButton('Get my Crash Score');
    await app.fillField('Cans per day', '4');
    await app.pressButton('Next');
    await app.pressBack();
    expect(screen.getByLabelText('Cans per day')).toHaveDisplayValue('4');
  });

  test('returns to Welcome from the first quiz question', async () => {
    const app = await launchNewInstall();
    await app.pressButton('Get my Crash Score');
    await app.pressBack();
    expect(getButton('Get my Crash Score')).toBeOnTheScreen();
  });

  test('closes the Log sheet without saving', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Log a can');
    await app.pressBack();
    expect(queryHeading('Log a can')).toBeNull();
    expect(screen.getByText(/^Nothing logged today/)).toBeOnTheScreen();
  });

  test('closes Panic', async () => {
    const app = await launchWithQuit();
    await app.pressButton('Panic');
    await app.pressBack();
    expect(queryHeading('Hold the line')).toBeNull();
    expect(queryHeading('Day 1')).toBeOnTheScreen();
  });

  test('closes an unchanged form and leaves the sheet under it open', async () => {
    const app = await openDrinkEditor();
    await app.pressBack();
    expect(queryHeading('Custom drink')).toBeNull();
    expect(queryHeading('Log a can')).toBeOnTheScreen();
  });

  test('asks before closing a dirty form', async () => {
    const app = await openDrinkEditor();
    await app.fillField('Name', 'Garage Special');
    await app.pressBack();
    expect(screen.getByText('Close without saving your changes?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage Special');
  });

  test('exits the app from Today', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const app = await launchWithQuit();
    await app.pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});

test('dismissing the time dialog keeps the log time at Now', async () => {
  const app = await launchWithQuit();
  await app.pressButton('Log a can');
  mockAndroidDialogDismissal();
  await app.pressButton('Time');
  expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
});

describe('without the iCloud module', () => {
  const cloud = createCloudService(null);

  test('Me says that data stays on the device and does not mention iCloud', async () => {
    const app = await launchWithQuit({ cloud });
    await app.openTab('Me');
    expect(screen.getByText('Stored on this device only.')).toBeOnTheScreen();
    expect(screen.queryByText(/iCloud/)).toBeNull();
  });

  test('Welcome offers a restore from a file only', async () => {
    await launchNewInstall({ cloud });
    expect(getButton(/^Restore/)).toHaveTextContent('Restore from a file');
  });
});
