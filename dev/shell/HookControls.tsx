import { type ReactElement, useState } from "react";

export function HookControls(): ReactElement {
  const [fileName, setFileName] = useState("");
  const [message, setMessage] = useState("");

  function runHook(hookName: "replaceFileBytes" | "deleteOriginal"): void {
    window.devHooks[hookName](fileName.trim()).then(
      () => setMessage("Done. Verify the capture to see the result."),
      (error: Error) => setMessage(error.message),
    );
  }

  return (
    <fieldset>
      <legend>Damage an original</legend>
      <label>
        File name
        <input type="text" value={fileName} onChange={(event) => setFileName(event.target.value)} />
      </label>
      <button onClick={() => runHook("replaceFileBytes")}>Replace its bytes</button>{" "}
      <button onClick={() => runHook("deleteOriginal")}>Delete its file</button>
      <p role="status">{message}</p>
    </fieldset>
  );
}
