export const MAX_FIX_AGE_MS = 120_000;

export const LOW_FREE_SPACE_BYTES = 200_000_000;
export const MIN_FREE_SPACE_BYTES = 50_000_000;

export const MAX_QUEUED_PRESS_COUNT = 3;
/** How long a shutter press waits for the camera to start. */
export const CAMERA_START_TIMEOUT_MS = 10_000;

/** Larger files go to the streaming hasher instead of being read into JavaScript. */
export const MAX_IN_MEMORY_HASH_BYTES = 16 * 1024 * 1024;

/** Includes the clash suffix and excludes the extension. */
export const MAX_FILE_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PROJECT_NAME_LENGTH = 80;

/** Videos do not count. */
export const MAX_REPORT_PHOTO_COUNT = 200;
/** A platform's printer may accept less. */
export const MAX_REPORT_HTML_BYTES = 30_000_000;
/** Applies to a report's title, company and author. */
export const MAX_COVER_NAME_LENGTH = 80;
/** Applies to a work field's value or choice, and to a project's client and site address. */
export const MAX_FIELD_VALUE_LENGTH = 200;
export const MAX_FIELD_LABEL_LENGTH = 40;
export const MAX_WORK_FIELD_COUNT = 20;
export const MAX_CHOICE_COUNT = 30;
export const MAX_PAIR_TITLE_LENGTH = 80;
export const MAX_TEMPLATE_LENGTH = 200;
export const MAX_PRESET_NAME_LENGTH = 60;
export const MAX_PRESET_CATEGORY_LENGTH = 40;
