import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getLocalDay } from '../../domain/time';
import { List } from '../../ui/List';
import { ListRow, NavigationRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { useHasAccess } from '../hooks/useAccess';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { STORE_UNAVAILABLE } from '../paywall/usePaywall';
import { Section } from './Section';

export function SubscriptionSection(): ReactNode {
  const { formatter, services } = useRuntime();
  const navigation = useNavigation();
  const hasAccess = useHasAccess();
  const trialEndDay = useAppState(({ settings, now }) => {
    const trialEndsAt = settings.entitlement?.trialEndsAt ?? 0;
    return trialEndsAt > now ? getLocalDay(trialEndsAt, services.clock) : null;
  });
  const manage = useAsyncAction(() => services.subscription.openManagement(), STORE_UNAVAILABLE);

  return (
    <Section title="Subscription">
      <List label="Subscription">
        {hasAccess ? (
          <ListRow
            title={
              trialEndDay
                ? `Free trial until ${formatter.formatDay(trialEndDay, 'medium')}`
                : 'Active'
            }
            detail="The coach, plan changes and every lesson"
          />
        ) : (
          <NavigationRow
            title="Subscribe or restore"
            detail="Unlocks the coach, plan changes and every lesson"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <NavigationRow
          title="Manage subscription"
          detail={`Change or cancel it in ${services.subscription.displayName}`}
          onPress={() => manage.runAction()}
        />
      </List>
      <Message text={manage.error} />
    </Section>
  );
}
