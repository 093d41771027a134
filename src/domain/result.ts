/** The outcome of validating user input. `message` is shown to the user. */
export type Result<Value> = { ok: true; value: Value } | { ok: false; message: string };
