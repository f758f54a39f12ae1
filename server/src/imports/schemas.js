import { DATE_ORDERS, IMPORT_DATE_FIELDS, IMPORT_FIELDS } from '@keyturn/domain';
import { z } from 'zod';

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected a JSON object' });
    return z.NEVER;
  }
}

const columnIndexSchema = z.int().min(0).nullable().default(null);
const mappingSchema = z.strictObject(
  Object.fromEntries(IMPORT_FIELDS.map((field) => [field, columnIndexSchema])),
);
const dateSchema = z.iso.date().nullable();

export const previewOptionsSchema = z.object({
  mapping: z
    .string()
    .transform(parseJson)
    .pipe(mappingSchema)
    .optional()
    .meta({ description: 'JSON text in the format of the response field `mapping`' }),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  sheetName: z.string().optional(),
});

export const previewSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetName: z.string(),
    columns: z.array(z.string()),
    mapping: mappingSchema,
    dateOrder: z.enum(DATE_ORDERS),
    isDateOrderAssumed: z.boolean(),
    rows: z.array(
      z.object({
        rowNumber: z.int(),
        property: z.string().nullable(),
        building: z.string().optional(),
        unit: z.string(),
        moveOutDate: dateSchema,
        readyDate: dateSchema,
        moveInDate: dateSchema,
      }),
    ),
    skippedRows: z.array(
      z.object({
        rowNumber: z.int(),
        reason: z.enum([
          'invalidDate',
          'invalidUnit',
          'missingUnit',
          'misalignedCells',
          'otherTable',
        ]),
        unit: z.string().optional(),
        field: z.enum(IMPORT_DATE_FIELDS).optional(),
        value: z.string().optional(),
      }),
    ),
  })
  .meta({ id: 'ImportPreview' });
