import { INTEGRITY_DISCLAIMER, RECOVERED_LABEL } from "../../../domain/integrity";
import type { Capture } from "../../../types/records";

interface HashCommand {
  platformName: string;
  command: string;
}

/** A generated `fileName` needs no quoting, but may start with "-", which a command would take for an option. */
export function listHashCommands(fileName: string): HashCommand[] {
  const path = fileName.startsWith("-") ? `./${fileName}` : fileName;
  return [
    { platformName: "Windows PowerShell", command: `Get-FileHash ${path}` },
    { platformName: "Mac", command: `shasum -a 256 ${path}` },
    { platformName: "Linux", command: `sha256sum ${path}` },
  ];
}

/** Returns a message that the user can send along with the original. */
export function formatRecipientSteps({ fileName, sha256, recovered }: Capture): string {
  const commandLines = listHashCommands(fileName).map(
    ({ platformName, command }) => `${platformName}: ${command}`,
  );
  return [
    `To check ${fileName}, run this in the folder where you saved it.`,
    commandLines.join("\n"),
    `The result should be this SHA-256 fingerprint (capital letters make no difference):\n${sha256}`,
    ...(recovered ? [`${RECOVERED_LABEL}.`] : []),
    INTEGRITY_DISCLAIMER,
  ].join("\n\n");
}
