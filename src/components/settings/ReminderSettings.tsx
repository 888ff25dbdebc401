export default function ReminderSettings(): null {
  return null;
}
