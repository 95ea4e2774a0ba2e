export function BackendSection() {
  return null;
}
