/** Whether the screen may time out although `keepScreenAwake` was called. A phone's own app can always prevent it. */
export function screenMaySleep(): boolean {
  return false;
}
