export default function PlayerScreen(): null {
  return null;
}
