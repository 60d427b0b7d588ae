/** The result of reading typed text. `cause` selects the message that the field shows. */
export type ParseResult<Value, Cause extends string> =
  { isValid: true; value: Value } | { isValid: false; cause: Cause };
