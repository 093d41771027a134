import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeDoseNotice } from '../../content/outlookText';
import type { DoseNotice } from '../../domain/doseNotices';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { useFormatter } from '../hooks/useRuntime';

export function DoseWarning({ notice }: { notice: DoseNotice | null }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  if (!notice) return null;
  const isAcute = notice.level === 'acute';
  return (
    <>
      <Message tone={isAcute ? 'error' : 'info'} text={describeDoseNotice(notice, formatter)} />
      {isAcute && (
        <Button label="Get help" variant="danger" onPress={() => navigation.navigate('Help')} />
      )}
    </>
  );
}
