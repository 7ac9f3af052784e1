/** Bad input. The server answers it as a 422, and a form shows it beside the field. */
export class FieldError extends Error {
  constructor(field, message, choices) {
    super(message);
    this.name = "FieldError";
    this.field = field;
    this.choices = choices;
  }
}
