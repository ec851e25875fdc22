import { useLinkingURL } from 'expo-linking';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { getLinkPath, getRequiredRole, isSignedInPath } from '@/lib/route-access';
import { useRoleStore } from '@/stores/role';

/** Opens a link that arrived while signed out, as soon as `canOpenApp` becomes true. */
export function useDeferredDeepLink(canOpenApp: boolean): void {
  const url = useLinkingURL();
  const deferredPath = useRef<string | null>(null);

  const deferLink = useEffectEvent((path: string) => {
    if (!canOpenApp && isSignedInPath(path)) deferredPath.current = path;
  });

  useEffect(() => {
    if (url) deferLink(getLinkPath(url));
  }, [url]);

  useEffect(() => {
    if (!canOpenApp || deferredPath.current === null) return;
    router.navigate(deferredPath.current as Href);
    deferredPath.current = null;
  }, [canOpenApp]);
}

/** Switches the role when a link or notification opens a screen of the other role. */
export function useRouteRole(): void {
  const pathname = usePathname();

  useEffect(() => {
    const requiredRole = getRequiredRole(pathname);
    if (requiredRole) useRoleStore.getState().setRole(requiredRole);
  }, [pathname]);
}
