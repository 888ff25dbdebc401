export default function BreathingSettings(): null {
  return null;
}
