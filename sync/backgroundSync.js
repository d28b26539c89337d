/** Runs one sync cycle without a screen, when the system wakes the suspended app. */
export async function runBackgroundSync(sessionManager) {
  await sessionManager.restoreSession();
  const { account } = sessionManager.stateStore.getState();
  if (!account) return true;

  const isSynced = await account.syncAll();
  // A reminder from another device must be scheduled before the app is suspended again.
  await account.notificationScheduler.waitUntilIdle();
  await account.calendarMirror.requestUpdate();
  return isSynced;
}
