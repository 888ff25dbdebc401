export default function HealthSettings(): null {
  return null;
}
