import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { DOCUMENT_CATEGORIES } from '@/src/domain/documents';
import { ROTATION_RANGE_KT, SPEED_CLASSES, SURFACES } from '@/src/domain/fluids';
import { ALERT_MODES, type Settings } from '@/src/domain/settings';
import { TABLE_TYPES } from '@/src/domain/tables';
import { TEMP_UNITS } from '@/src/domain/temperature';
import { TIME_ZONES } from '@/src/domain/time';
import { InputError, naming } from '../common/command';
import { readJson } from '../common/files';
import { describeIssue } from '../common/issues';
import { AUTHORITY_IDS } from '../season/authorities';
import { oneOf } from '../season/cellSchemas';

const words = z.string().trim().min(1, 'is empty');

const SETTINGS = {
  authorityId: oneOf(AUTHORITY_IDS),
  tableType: oneOf(TABLE_TYPES),
  alertMode: oneOf(ALERT_MODES),
  timeZone: oneOf(TIME_ZONES),
  tempUnit: oneOf(TEMP_UNITS),
} satisfies Record<keyof Settings, z.ZodType>;

const OPERATOR_FILE = z.strictObject({
  operatorName: words.nullish(),
  presetSettings: z.strictObject(SETTINGS).partial().default({}),
  allowedProductIds: z.array(words.toLowerCase()).min(1, 'the fluid list is empty').nullish(),
  aircraft: z
    .strictObject({
      surface: oneOf(SURFACES),
      speedClass: oneOf(SPEED_CLASSES),
      rotationKt: z.number().min(ROTATION_RANGE_KT.min).max(ROTATION_RANGE_KT.max),
    })
    .partial()
    .default({}),
  documents: z
    .array(
      z.strictObject({
        file: words,
        title: words,
        category: oneOf(DOCUMENT_CATEGORIES),
        authority: oneOf(AUTHORITY_IDS).optional(),
      }),
    )
    .default([]),
});

export type OperatorConfig = z.output<typeof OPERATOR_FILE> & { fileName: string };

/** Checks the file's own shape, and resolves its documents' paths against its folder. */
export function readOperatorFile(file: string): OperatorConfig {
  const fileName = path.basename(file);
  return naming(fs.existsSync(file) ? fileName : file, () => {
    const { data, error } = OPERATOR_FILE.safeParse(readJson(file));
    if (error) throw new InputError(error.issues.map(describeIssue).join('; '));
    const documents = data.documents.map((document, at) => {
      const resolved = path.resolve(path.dirname(file), document.file);
      if (!fs.statSync(resolved, { throwIfNoEntry: false })?.isFile()) {
        throw new InputError(`documents[${at}].file: "${document.file}" is missing`);
      }
      return { ...document, file: resolved };
    });
    return { ...data, documents, fileName };
  });
}
