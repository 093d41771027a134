import { millisecondsInDay } from 'date-fns/constants';
import { setMany } from 'idb-keyval';
import type { CoachMessage } from '../../src/domain/coachMessages';
import { stampEdits } from '../../src/domain/envelope';
import { openDatabase } from '../../src/storage/database';
import { appendMessages } from '../../src/storage/messagesTable';
import { writeEnvelopes } from '../../src/storage/recordsTable';
import { writeSettings } from '../../src/storage/settingsTable';
import type { FakeSubscriptionState } from '../fakes/fakeSubscription';
import { createPreview, type Preview } from '../preview';
import { createPreviewState } from '../previewState';
import type { Scenario } from './scenario';
import { createScenarioData } from './scenarioData';

function createSubscriptionState(access: Scenario['access'], now: number): FakeSubscriptionState {
  const trialEndsAt = now - millisecondsInDay;
  const trial = {
    startsAt: trialEndsAt - 3 * millisecondsInDay,
    trialEndsAt,
    expiresAt: trialEndsAt,
  };
  return { behavior: access === 'active' ? 'renews' : 'lapses', purchase: trial };
}

async function writeScenario(scenario: Scenario, { services }: Preview): Promise<void> {
  const now = services.clock.getNow();
  const { edits, settings } = createScenarioData(scenario, services.clock);
  const entitlement = { ...(await services.subscription.getStatus()), checkedAt: now };

  const database = await openDatabase(services.databases, 'main');
  await database.runTransaction(async (connection) => {
    await writeEnvelopes(connection, stampEdits(edits, [], now, services.createId()), {
      isDirty: true,
    });
    await writeSettings(connection, { ...settings, entitlement });
  });
  await database.close();
}

async function writeChat(messageCount: number, { services }: Preview): Promise<void> {
  const messages = Array.from({ length: messageCount }, (_, index): CoachMessage => ({
    id: services.createId(),
    createdAt: services.clock.getNow(),
    role: index % 2 === 0 ? 'user' : 'coach',
    text: `Sample message ${index + 1}, about as long as a short reply from the Sergeant would be.`,
  }));
  const database = await openDatabase(services.databases, 'private');
  await database.runTransaction((connection) => appendMessages(connection, messages, []));
  await database.close();
}

/** Replaces the databases and the state of every fake. */
export async function loadScenario(scenario: Scenario): Promise<Preview> {
  const hasQuit = scenario.plan !== 'none';
  const state = createPreviewState();
  if (hasQuit) state.subscription = createSubscriptionState(scenario.access, Date.now());
  await setMany(Object.entries(state));

  const preview = createPreview(state);
  await preview.services.databases.deleteDatabase('main');
  await preview.services.databases.deleteDatabase('private');
  if (hasQuit) await writeScenario(scenario, preview);
  if (scenario.messages > 0) await writeChat(scenario.messages, preview);
  return preview;
}
