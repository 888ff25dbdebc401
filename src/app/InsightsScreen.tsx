export default function InsightsScreen(): null {
  return null;
}
