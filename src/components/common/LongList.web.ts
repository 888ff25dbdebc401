import { FlatList, InteractionManager } from "react-native";

// With no deadline, react-native-web draws further rows only in idle time. Chromium may grant
// none during scrolling, and the list would then seem to end early.
InteractionManager.setDeadline(50);

export default FlatList;
