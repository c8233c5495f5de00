import { Platform } from "react-native";

export const IS_BROWSER = Platform.OS === "web";
