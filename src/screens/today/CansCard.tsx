import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeDoseNotice } from '../../content/outlookText';
import type { Quit } from '../../domain/quit';
import { logUsualDrink } from '../../state/logActions';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';
import { useUndoableLogs } from '../hooks/useUndoableLogs';
import { CanGauge } from './CanGauge';

export function CansCard({ quit }: { quit: Quit }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { confirmSavedLog } = useUndoableLogs();
  const logUsual = useAsyncAction(async (count: number) =>
    confirmSavedLog(await logUsualDrink(runtime, count), null),
  );
  const { formatNumber } = runtime.formatter;
  const { today } = quit.progress;
  const { cansLeft, doseNotice } = quit.outlook;

  return (
    <Card>
      <Row>
        <Figure
          value={formatNumber(today.cans)}
          unit={`of ${formatNumber(today.targetCans)} cans`}
          color={today.isClean ? 'text' : 'danger'}
        />
        <CanGauge record={today} />
      </Row>
      <Row isWrapping>
        <Button
          label="Log my usual"
          // When it would go over target, a yellow button would read as an invitation.
          variant={cansLeft >= 1 ? 'primary' : 'secondary'}
          isInRow
          onPress={() => logUsual.runAction(1)}
        />
        {cansLeft === 0.5 && (
          <Button label="Log half" isInRow onPress={() => logUsual.runAction(0.5)} />
        )}
        <Button
          label="Log a can"
          variant="secondary"
          isInRow
          onPress={() => navigation.navigate('Log')}
        />
      </Row>
      <Message text={logUsual.error} />
      {!today.isClean && (
        <Text variant="strong" color="danger">
          Over target. Today is not clean.
        </Text>
      )}
      {doseNotice?.level === 'daily' && (
        <Message tone="info" text={describeDoseNotice(doseNotice, runtime.formatter)} />
      )}
    </Card>
  );
}
