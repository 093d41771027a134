import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { parseAppLink } from '../../domain/appLinks';
import { getOpenPanic } from '../../domain/panic';
import { useRuntime } from '../hooks/useRuntime';
import type { RootParams } from './routes';

type NavigationRef = NavigationContainerRefWithCurrent<RootParams>;

/** A link only opens a screen. Log and Panic do not exist until onboarding has finished. */
function openAppLink(navigationRef: NavigationRef, url: string | null): void {
  const path = parseAppLink(url);
  if (path === null || !navigationRef.isReady()) return;

  if (path === 'privacy') {
    navigationRef.navigate('Legal', { document: 'privacy' });
  } else if (navigationRef.getRootState()?.routeNames.includes('Tabs')) {
    navigationRef.navigate(path === 'log' ? 'Log' : 'Panic', undefined, { pop: true, merge: true });
  }
}

/** Resumes an unanswered Panic at launch, and opens app links. */
export function useLaunchRouting(): { navigationRef: NavigationRef; handleReady(): void } {
  const { services, state } = useRuntime();
  const navigationRef = useNavigationContainerRef<RootParams>();

  useEffect(
    () => services.links.addUrlListener((url) => openAppLink(navigationRef, url)),
    [services, navigationRef],
  );

  async function handleReady(): Promise<void> {
    const { settings, now, quit } = state.getState();
    if (quit && getOpenPanic(settings.panic, now)) navigationRef.navigate('Panic');
    openAppLink(navigationRef, await services.links.getInitialUrl());
  }

  return { navigationRef, handleReady };
}
