export default function ResetButton(): null {
  return null;
}
