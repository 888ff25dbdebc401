import { FlatList } from "react-native";

/** A list that draws only the rows near the screen. */
export default FlatList;
