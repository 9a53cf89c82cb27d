export function LiveSessionBubble() {
  return null;
}
