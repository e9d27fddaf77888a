import { TextInput } from "react-native";

// BottomSheetTextInput calls this method on blur; react-native-web has it only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
