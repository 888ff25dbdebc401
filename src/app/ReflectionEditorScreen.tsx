import { lazyScreen } from "./navigation/lazyScreen";
import type { ScreenProps } from "./navigation/routes";

export default lazyScreen<ScreenProps<"ReflectionEditor">>(async () => {
  const { ReflectionLoader } = await import("@/src/components/reflect/forms");
  return { default: ({ route }) => <ReflectionLoader id={route.params?.id} /> };
});
