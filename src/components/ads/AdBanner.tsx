export function AdBanner(_: { placement: 'result' | 'history' }) {
  return null;
}
