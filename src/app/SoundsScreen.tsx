export default function SoundsScreen(): null {
  return null;
}
