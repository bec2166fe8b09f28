// The same row without Reanimated, which the web app leaves out.
export { Swipeable } from "react-native-gesture-handler"
