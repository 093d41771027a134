import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { restoreFromCloud } from '../../state/cloudActions';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Stack';
import { TextButton } from '../../ui/TextButton';
import { PendingWipeNotice } from '../components/PendingWipeNotice';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { CLOUD_PROBLEM_TEXT, describeCloudStatus } from '../me/cloudText';
import { useFileRestore } from '../restore/useFileRestore';

export function WelcomeRestore(): ReactNode {
  const runtime = useRuntime();
  const { cloud, clock } = runtime.services;
  const cloudStatus = useAppState((state) => state.cloudStatus);
  const fileRestore = useFileRestore();
  const [outcome, setOutcome] = useState<string | null>(null);
  const cloudRestore = useAsyncAction(async () => {
    const result = await restoreFromCloud(runtime);
    if (!result.ok) setOutcome(CLOUD_PROBLEM_TEXT[result.problem]);
    else if (result.value === 'nothingToRestore')
      setOutcome('This iCloud account has no quit to restore.');
  });

  return (
    <>
      <PendingWipeNotice />
      {fileRestore.feedback}
      <Message
        tone="info"
        text={
          cloudStatus.type === 'syncing'
            ? describeCloudStatus(cloudStatus, runtime.formatter, clock)
            : outcome
        }
      />
      <Row isWrapping style={styles.links}>
        {cloud && <TextButton label="Restore from iCloud" onPress={cloudRestore.runAction} />}
        <TextButton label="Restore from a file" onPress={fileRestore.pickFile} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly', rowGap: 0 } });
