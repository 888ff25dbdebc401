import { lazyScreen } from "./navigation/lazyScreen";
import type { ScreenProps } from "./navigation/routes";

export default lazyScreen<ScreenProps<"MoodCheckIn">>(async () => {
  const { CheckInForm } = await import("@/src/components/reflect/forms");
  return {
    default: ({ route }) => <CheckInForm initialMood={route.params?.mood} />,
  };
});
