import { API_ERRORS } from '@forelook/contract';

export class Refusal extends Error {
  constructor(code, extra = {}) {
    super(code);
    const [status, message] = API_ERRORS[code];
    this.reply = { status, body: { code, message, ...extra } };
  }
}

export function refuse(code, extra = {}) {
  throw new Refusal(code, extra);
}

export function valid(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? refuse('invalid_request', { message: error.issues[0].message }) : data;
}
