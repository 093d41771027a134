import { useNavigation } from '@react-navigation/native';
import { hasAccess } from '../../domain/entitlement';
import { useAppState } from './useRuntime';

export function useHasAccess(): boolean {
  return useAppState(({ settings, now }) => hasAccess(settings.entitlement, now));
}

/** Returns a function that runs `action` for a subscriber, and opens the paywall for anyone else. */
export function usePaidAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const isSubscribed = useHasAccess();
  return (action) => (isSubscribed ? action() : navigation.navigate('Paywall'));
}
