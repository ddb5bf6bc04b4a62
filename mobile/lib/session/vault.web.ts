import type { Secret } from "./vault";

export function readSecret(name: Secret): string | null {
  return localStorage.getItem(`kotsubu.${name}`);
}

export function writeSecret(name: Secret, value: string | null): void {
  if (value === null) localStorage.removeItem(`kotsubu.${name}`);
  else localStorage.setItem(`kotsubu.${name}`, value);
}
