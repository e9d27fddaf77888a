import type { RootState } from "../store/types";
import { useAppSelector } from "./useAppStore";
import { useIsScreenFocused } from "./useIsScreenFocused";

/**
 * Like `useAppSelector`, but keeps its last value while another screen covers this one. `selector` still
 * runs on every action, so derive anything costly from the result in `useMemo`.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsScreenFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
