export default function MoodCheckInScreen(): null {
  return null;
}
