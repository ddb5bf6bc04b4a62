export function LockRow(): null {
  return null;
}
