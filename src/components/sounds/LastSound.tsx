import { mdiHeadphones } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { selectCurrentSound } from "@/src/store/sounds/selectors";

import SoundBar from "./SoundBar";
import SoundLine from "./SoundLine";

export default function LastSound(): ReactElement {
  const navigation = useNavigation();
  const sound = useAppSelector(selectCurrentSound);
  if (sound) return <SoundBar sound={sound} />;
  return (
    <SoundLine
      icon={mdiHeadphones}
      title="Choose a sound"
      detail="For focus, rest or sleep"
      onPress={() => navigation.navigate("Tabs", { screen: "Sounds" })}
    />
  );
}
