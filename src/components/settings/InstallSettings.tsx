/** A phone's app is installed already. */
export default function InstallSettings(): null {
  return null;
}
