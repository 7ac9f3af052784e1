export function button(scope, name) {
  return scope.getByRole("button", { name });
}

export function exactButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function field(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

export function tap(scope, name) {
  return exactButton(scope, name).click();
}
