import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasAccess } from '../hooks/useAccess';
import { TabScreen } from '../navigation/TabScreen';
import { PaywallContent } from '../paywall/PaywallContent';
import { Chat } from './Chat';

export function CoachScreen(): ReactNode {
  const navigation = useNavigation();
  if (useHasAccess()) return <Chat />;
  return (
    <TabScreen width="narrow">
      <PaywallContent onDecline={() => navigation.navigate('Tabs', { screen: 'Today' })} />
    </TabScreen>
  );
}
