import type { PermissionName, Permissions, PermissionStatus } from "../../types/device";

type PermissionAnswer = Exclude<PermissionStatus, "undetermined">;

export interface FakePermissions extends Permissions {
  /** The prompts that the user saw, in order. Only a request for an undetermined permission shows one. */
  readonly prompts: PermissionName[];
  /** Changes the status as the system settings do. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the user's answer to a later prompt. */
  setAnswer(name: PermissionName, answer: PermissionAnswer): void;
}

export interface FakePermissionsOptions {
  /** "undetermined" by default. */
  statuses?: Partial<Record<PermissionName, PermissionStatus>>;
  /** "granted" by default. */
  answers?: Partial<Record<PermissionName, PermissionAnswer>>;
  onOpenSystemSettings?: () => void;
}

export function createFakePermissions(options: FakePermissionsOptions = {}): FakePermissions {
  const statuses = { ...options.statuses };
  const answers = { ...options.answers };
  const prompts: PermissionName[] = [];
  const getStatus = (name: PermissionName): PermissionStatus => statuses[name] ?? "undetermined";

  return {
    prompts,
    getStatus: (name) => Promise.resolve(getStatus(name)),
    request(name) {
      if (getStatus(name) === "undetermined") {
        prompts.push(name);
        statuses[name] = answers[name] ?? "granted";
      }
      return Promise.resolve(getStatus(name));
    },
    openSystemSettings() {
      options.onOpenSystemSettings?.();
      return Promise.resolve();
    },
    setStatus(name, status) {
      statuses[name] = status;
    },
    setAnswer(name, answer) {
      answers[name] = answer;
    },
  };
}
