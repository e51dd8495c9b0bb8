/** A refusal in Hyperswitch's shape, with its codes. */
export class GatewayError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  get body() {
    const type = this.statusCode >= 500 ? 'api' : 'invalid_request';
    return { error: { type, message: this.message, code: this.code } };
  }
}

type Resource = 'payment' | 'refund';

export const duplicate = (resource: Resource) =>
  new GatewayError(
    400,
    'HE_01',
    `The ${resource} with the specified ${resource}_id already exists in our records`,
  );

export const missing = (resource: Capitalize<Resource>) =>
  new GatewayError(404, 'HE_02', `${resource} does not exist in our records`);

export const internalFault = () =>
  new GatewayError(500, 'HE_00', 'Something went wrong');
