import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useToast } from "../../hooks/useToast";

/** Returns a function that copies `text` and shows `confirmation`, or says that copying failed. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { clipboard } = useDeviceServices();
  const showToast = useToast();

  return (text, confirmation) =>
    clipboard.copyText(text).then(
      () => showToast(confirmation),
      () => showToast("Couldn’t copy. Try again."),
    );
}
