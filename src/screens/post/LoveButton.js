export function LoveButton() {
  return null;
}
