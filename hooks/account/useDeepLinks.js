import { router, useSegments } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { Linking } from "react-native";

import { useSessionState } from "../../context/session";
import { closeUneditedSheets } from "../../context/sheets";
import { toRoutePath } from "../../domain/deepLinks";

/**
 * Completes what the router does with a deep link: uncovers its screen, or, since the router drops
 * a link while no user is signed in, opens it after sign-in.
 */
export function useDeepLinks() {
  const { status } = useSessionState();
  const isSessionLoaded = status !== "loading";
  const isOnAccountRoute = useSegments().includes("(account)");
  const deferredPathRef = useRef(null);

  const handleUrl = useEffectEvent((url) => {
    const path = url && toRoutePath(url);
    if (!path) return;
    if (status === "signedIn") closeUneditedSheets();
    else deferredPathRef.current = path;
  });

  useEffect(() => {
    if (!isSessionLoaded) return undefined;
    Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [isSessionLoaded]);

  useEffect(() => {
    if (!isOnAccountRoute || !deferredPathRef.current) return;
    router.navigate(deferredPathRef.current);
    deferredPathRef.current = null;
  }, [isOnAccountRoute]);
}
