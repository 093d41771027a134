import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeDoseNotice } from '../../content/outlookText';
import type { DoseNotice } from '../../domain/doseNotices';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Message } from '../../ui/Message';
import { useFormatter } from '../hooks/useRuntime';

export function AcuteDoseCard({ notice }: { notice: DoseNotice }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <Card accent="danger">
      <Message text={describeDoseNotice(notice, formatter)} />
      <Button label="Get help" variant="danger" onPress={() => navigation.navigate('Help')} />
    </Card>
  );
}
