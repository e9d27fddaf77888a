export const LOCAL_ONLY_NOTICE =
  "Your captures exist only on this phone. Uninstalling Chalkline erases them, so export a ZIP to keep a copy.";
