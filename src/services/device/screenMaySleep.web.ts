/**
 * Whether the screen may time out although `keepScreenAwake` was called. Before iOS 18.4, an app on
 * the Home Screen has `navigator.wakeLock` and the screen sleeps all the same (WebKit's bug 254545).
 */
export function screenMaySleep(): boolean {
  // A computer takes long to sleep, and its tab stays visible.
  if (navigator.maxTouchPoints === 0) return false;
  if (!("wakeLock" in navigator)) return true;
  const installedOnIos = "standalone" in navigator && navigator.standalone;
  // An iPhone says "OS 17_5". An iPad passes for a Mac, and says only "Version/17.5".
  const [, major, minor] =
    /(?:OS |Version\/)(\d+)[._](\d+)/.exec(navigator.userAgent) ?? [];
  return Boolean(installedOnIos) && Number(major) * 100 + Number(minor) < 1804;
}
