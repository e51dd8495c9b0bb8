/** A control call that the sandbox turns down; it is sent as `{code, message}`. */
export class SandboxRefusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
