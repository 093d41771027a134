import { randomUUID } from 'node:crypto';
import { createFakeCloud, createFakeCloudState } from '../../dev/fakes/fakeCloud';
import { createFakeCloudServer, type FakeCloudServer } from '../../dev/fakes/fakeCloudServer';
import { createFakeCoachModel, createFakeCoachModelState } from '../../dev/fakes/fakeCoachModel';
import { createFakeEvents } from '../../dev/fakes/fakeEvents';
import { createFakeHealth, createFakeHealthState } from '../../dev/fakes/fakeHealth';
import { createFakeLinks } from '../../dev/fakes/fakeLinks';
import { createFakeReminders, createFakeRemindersState } from '../../dev/fakes/fakeReminders';
import {
  createFakeSubscription,
  createFakeSubscriptionState,
} from '../../dev/fakes/fakeSubscription';
import { compareLogs } from '../../src/domain/logs';
import type { PlanChoice } from '../../src/domain/plans';
import type { QuizAnswers } from '../../src/domain/profile';
import { getLocalDay } from '../../src/domain/time';
import type { Services } from '../../src/services/services';
import { openRuntime } from '../../src/state/openRuntime';
import { startQuit } from '../../src/state/planActions';
import { requireQuit } from '../../src/state/runtime';
import { getInstant, QUIZ_ANSWERS, TEST_LOCALE } from './builders';
import { createManualClock } from './manualClock';
import { createTestDatabases, type TestDatabases } from './testDatabases';
import { createTestFiles } from './testFiles';

export interface TestDeviceOptions {
  /** Defaults to 08:00 UTC on `START_DATE`. */
  now?: number;
  timeZone?: string;
  /** Devices that share a server sync with each other. */
  cloudServer?: FakeCloudServer;
  databases?: TestDatabases;
  /** Replaces services. A function receives the default ones, so that it can wrap them. */
  services?: Partial<Services> | ((defaults: Services) => Partial<Services>);
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Real SQLite, a manual clock and a fake for each other service. `fakes` controls them. */
export function createTestServices(options: TestDeviceOptions = {}) {
  const { cloudServer = createFakeCloudServer(), databases = createTestDatabases() } = options;
  const clock = createManualClock(options.now ?? getInstant(1, '08:00'), options.timeZone);
  const events = createFakeEvents();
  const files = createTestFiles();
  const fakeStates = {
    cloud: createFakeCloudState(),
    health: createFakeHealthState(),
    reminders: createFakeRemindersState(),
    subscription: createFakeSubscriptionState(),
  };
  const defaults: Services = {
    clock,
    cloud: createFakeCloud(fakeStates.cloud, { clock, server: cloudServer }),
    coachModel: createFakeCoachModel(createFakeCoachModelState()),
    databases,
    events,
    files,
    health: createFakeHealth(fakeStates.health, { clock }),
    links: createFakeLinks(),
    locale: TEST_LOCALE,
    reminders: createFakeReminders(fakeStates.reminders, { clock }),
    subscription: createFakeSubscription(fakeStates.subscription, { clock }),
    TimePicker: () => null,
    createId: randomUUID,
    playConfirmHaptic: () => undefined,
    hideSplashScreen: () => undefined,
  };
  const overrides =
    typeof options.services === 'function' ? options.services(defaults) : options.services;
  return {
    services: { ...defaults, ...overrides },
    fakes: { ...fakeStates, clock, cloudServer, databases, events, files },
  };
}

/** Opens a real runtime on the test services. */
export async function createTestDevice(options: TestDeviceOptions = {}) {
  const { services, fakes } = createTestServices(options);
  const { clock, events } = fakes;

  let runtime = await openRuntime(services);
  await clock.flushTasks();

  async function setForeground(isForeground: boolean) {
    events.emitForeground(isForeground);
    await clock.flushTasks();
  }

  return {
    ...fakes,
    /** A new object after each restart. */
    get runtime() {
      return runtime;
    },
    getState: () => runtime.state.getState(),
    getQuit: () => requireQuit(runtime.state.getState()),
    listLogs: () =>
      [...runtime.state.getState().records.logsByDay.values()].flat().sort(compareLogs),
    setForeground,
    /** Completes onboarding. The default is a steady taper from 3 cans that starts today. */
    async startQuit(choice: Partial<PlanChoice> = {}, answers: Partial<QuizAnswers> = {}) {
      const quizAnswers = { ...QUIZ_ANSWERS, ...answers };
      const defaultChoice: PlanChoice = {
        mode: 'taper',
        speed: 'steady',
        baselineCans: quizAnswers.baselineCans,
        startDate: getLocalDay(clock.getNow(), clock),
      };
      await startQuit(runtime, quizAnswers, { ...defaultChoice, ...choice }, []);
      await clock.flushTasks();
    },
    /** Sends the app to the background, and returns to it at `instant`. */
    async resumeApp(instant = clock.getNow()) {
      await setForeground(false);
      clock.setNow(instant);
      await setForeground(true);
    },
    /** Kills the app and launches it again. The databases and the fakes keep their state. */
    async restartApp() {
      await runtime.close();
      runtime = await openRuntime(services);
      await clock.flushTasks();
    },
  };
}
