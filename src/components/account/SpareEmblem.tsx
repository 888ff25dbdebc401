import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/src/ui/styles/layout";

import Emblem from "../common/Emblem";

const SMALLEST = 48;
const LARGEST = 144;
const CLEARANCE = 16;

/** The emblem, drawn in whatever height its column has to spare. It shrinks or goes when an error needs the room. */
export default function SpareEmblem(): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) =>
        setSize(nativeEvent.layout.height - CLEARANCE)
      }
    >
      <View style={[StyleSheet.absoluteFill, layout.centred]}>
        {size >= SMALLEST && <Emblem size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, maxHeight: LARGEST + CLEARANCE, alignSelf: "stretch" },
});
