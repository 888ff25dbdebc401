export default function AudioCacheSettings(): null {
  return null;
}
