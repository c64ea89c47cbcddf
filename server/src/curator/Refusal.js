/** Something the curator can put right. It is shown as its message alone, with no stack. */
export class Refusal extends Error {
  /** Refusals of one `group` are reported once, with a count. */
  constructor(message, group = message) {
    super(message);
    this.group = group;
  }
}
