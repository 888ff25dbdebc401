export default function HealthBanner(): null {
  return null;
}
