export default function BreatheScreen(): null {
  return null;
}
