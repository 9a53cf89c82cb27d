import { sizes } from '../../src/theme/index.js';

const PRESSABLE_ROLES = ['button', 'tab', 'checkbox', 'radio', 'menuitem'];
const CONTROL_ROLES = [...PRESSABLE_ROLES, 'switch', 'slider', 'textbox'];

function locateRoles(page, roles, options) {
  return roles
    .map((role) => page.getByRole(role, options))
    .reduce((union, locator) => union.or(locator));
}

/** Returns the markup of each control that has no accessible name. */
export function findUnlabelledControls(page) {
  return locateRoles(page, CONTROL_ROLES, { name: /^$/ }).evaluateAll((elements) =>
    elements.map((element) => element.outerHTML.slice(0, 300)),
  );
}

/** Returns the name and size of each pressable below the touch target size. Inline text is exempt. */
export function findSmallTouchTargets(page) {
  return locateRoles(page, PRESSABLE_ROLES).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => getComputedStyle(element).display !== 'inline')
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
        ),
    sizes.touchTarget,
  );
}
