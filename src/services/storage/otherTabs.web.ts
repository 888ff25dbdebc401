import type { TabChannel } from "./otherTabs";

export function openTabChannel<T>(
  name: string,
  onMessage: (message: T) => void,
): TabChannel<T> {
  let channel: BroadcastChannel | null = new BroadcastChannel(name);
  channel.onmessage = ({ data }: MessageEvent<T>) => onMessage(data);
  return {
    tell: (message) => channel?.postMessage(message),
    close() {
      channel?.close();
      channel = null;
    },
  };
}
