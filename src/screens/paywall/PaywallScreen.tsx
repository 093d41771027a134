import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { dismissFirstPaywall } from '../../state/subscriptionActions';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { useHasAccess } from '../hooks/useAccess';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';
import { PaywallContent } from './PaywallContent';

/** The last step of onboarding. The navigator replaces it after a purchase or a decline. */
export function FirstPaywallScreen(): ReactNode {
  const runtime = useRuntime();
  const dismiss = useAsyncAction(() => dismissFirstPaywall(runtime));
  return (
    <Screen footer={dismiss.error ? <Message text={dismiss.error} /> : undefined}>
      <PaywallContent onDecline={dismiss.runAction} />
    </Screen>
  );
}

/** Opened by a locked feature. It closes by itself once the user has access. */
export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactNode {
  const hasAccess = useHasAccess();
  useFocusEffect(
    useCallback(() => {
      if (hasAccess) navigation.goBack();
    }, [hasAccess, navigation]),
  );
  return (
    <Screen onBack={navigation.goBack}>
      <PaywallContent onDecline={navigation.goBack} />
    </Screen>
  );
}
