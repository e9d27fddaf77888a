import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";

/** Returns a function that gives portal content the navigation contexts of the screen that renders it. */
export function useScreenContextBridge(): (content: ReactNode) => ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return function wrapContent(content) {
    return (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{content}</NavigationRouteContext>
      </NavigationContext>
    );
  };
}
