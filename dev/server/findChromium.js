const which = require("which");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome"];

/**
 * Returns CHROMIUM_PATH, or else the first Chromium executable on PATH.
 * @returns {string}
 */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

module.exports = { findChromium };
