import NetInfo from "@react-native-community/netinfo";

/** Reports the connection now and on each change. Returns the way to stop. */
export function watchConnection(
  onChange: (online: boolean) => void,
): () => void {
  // Left on, the library would test the connection by calling a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}
