export function PushSection() {
  return null;
}
