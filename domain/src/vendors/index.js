import { schema, TRADES } from '../core/index.js';

export * from './stalls.js';

export const VENDOR_FIELDS = {
  name: schema.name,
  trade: schema.oneOf(TRADES),
  contactEmail: schema.optionalEmail,
  phone: schema.optionalPhone,
};

export const ASSIGNMENT_FIELDS = {
  scheduledDate: schema.optional(schema.date),
  note: schema.optionalNote,
};
