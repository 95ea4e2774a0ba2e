export function DeleteDataSection() {
  return null;
}
