import { t } from 'i18next';

/** The one kind of error that a call or a write ends in. `status` is 0 when the server gave no answer. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields = {}, ...more }) {
    super(message);
    Object.assign(this, more, { name: 'ApiError', status, code, fields });
  }

  /** An error that the device raises itself, worded in the user's language. */
  static local(code, values) {
    return new ApiError({ code, message: t(`outbox:errors.${code}`, values) });
  }

  /** Whether the same call may well succeed later. */
  get isTemporary() {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}
