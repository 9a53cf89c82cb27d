export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

/** Matches part of the name. Of several matches, the last is on the topmost screen or dialog. */
export function clickLastButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}
