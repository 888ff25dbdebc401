export default function LastSound(): null {
  return null;
}
