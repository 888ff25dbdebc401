export default function ReflectionEditorScreen(): null {
  return null;
}
