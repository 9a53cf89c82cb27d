// Hebrew, Arabic and the other right-to-left scripts of the Basic Multilingual Plane.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function hasRightToLeftText(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** Wraps `text` in Unicode's FSI and PDI, so that it and the text around it keep their own direction. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}
