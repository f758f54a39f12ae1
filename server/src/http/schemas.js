import { isStorableText, LIMITS, LOCALES } from '@keyturn/domain';
import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const uuidParamsSchema = z.object({ id: z.uuid() });

export const localeSchema = z.enum(LOCALES);

/** A token that another system issued: printable ASCII without spaces. */
export const opaqueTokenSchema = z.string().regex(/^[!-~]+$/);

export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.nameLength)
  .refine(isStorableText, 'Contains a character that cannot be stored');

/** Addresses are trimmed and stored in lower case. */
export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.nameLength).pipe(z.email());

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()) })
  .meta({ id: 'Error' });
