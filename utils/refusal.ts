/** A rule said no. The message is written for the owner, and `field` says where to show it. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
