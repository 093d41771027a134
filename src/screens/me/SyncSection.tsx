import type { ReactNode } from 'react';
import { setCloudSyncEnabled, syncCloudNow } from '../../state/cloudActions';
import { setHealthSyncEnabled } from '../../state/healthActions';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { TextButton } from '../../ui/TextButton';
import { ToggleRow } from '../../ui/ToggleRow';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { CloudDecisionCard } from './CloudDecisionCard';
import { describeCloudStatus, DEVICE_ONLY_TEXT } from './cloudText';
import { Section } from './Section';

export function SyncSection(): ReactNode {
  const runtime = useRuntime();
  const { formatter, services } = runtime;
  const settings = useAppState((state) => state.settings);
  const cloudStatus = useAppState((state) => state.cloudStatus);
  const healthName = services.health.displayName;
  const toggleCloud = useAsyncAction((isOn: boolean) => setCloudSyncEnabled(runtime, isOn));
  const toggleHealth = useAsyncAction(
    (isOn: boolean) => setHealthSyncEnabled(runtime, isOn),
    'Health sync couldn’t be changed. Try again.',
  );
  const healthNotes = {
    denied: 'Allow in Settings to sync.',
    unavailable: `${healthName} is not available on this device.`,
  };

  return (
    <Section title="Sync">
      <List label="Sync settings">
        <ToggleRow
          title="Health sync"
          detail={`Writes your caffeine to ${healthName}. Reads nothing.`}
          isOn={settings.isHealthSyncEnabled}
          onChange={toggleHealth.runAction}
        />
      </List>
      <Message
        text={toggleHealth.error ?? (settings.healthProblem && healthNotes[settings.healthProblem])}
      />
      <List label="Cloud settings">
        {services.cloud ? (
          <ToggleRow
            title="iCloud sync"
            detail={describeCloudStatus(cloudStatus, formatter, services.clock)}
            isOn={settings.isCloudSyncEnabled}
            onChange={toggleCloud.runAction}
          />
        ) : (
          <ListRow
            title={DEVICE_ONLY_TEXT}
            detail="To move your data, export a backup to your own drive."
          />
        )}
      </List>
      <Message text={toggleCloud.error} />
      {cloudStatus.type === 'failed' && (
        <TextButton label="Sync now" onPress={() => syncCloudNow(runtime)} />
      )}
      {cloudStatus.type === 'needsDecision' && <CloudDecisionCard reason={cloudStatus.reason} />}
      {settings.invalidCloudRecordCount > 0 && (
        <Message
          tone="info"
          text={`Sync set aside ${formatter.formatCount(settings.invalidCloudRecordCount, 'record')} that it could not read.`}
        />
      )}
    </Section>
  );
}
