export function MarginCheckCard() {
  return null;
}
