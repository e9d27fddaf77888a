import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParamList = {
  Camera: undefined;
  Library: undefined;
  /** `captureIds` is the list to swipe through; the default is every capture. */
  CaptureDetail: { captureId: string; captureIds?: string[] };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
