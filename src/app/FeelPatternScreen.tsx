export default function FeelPatternScreen(): null {
  return null;
}
