export default function SessionScreen(): null {
  return null;
}
