export function LiveSessionList() {
  return null;
}
