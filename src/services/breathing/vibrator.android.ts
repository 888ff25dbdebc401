export { Vibration as vibrator } from "react-native";
