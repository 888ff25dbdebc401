export default function ReflectScreen(): null {
  return null;
}
