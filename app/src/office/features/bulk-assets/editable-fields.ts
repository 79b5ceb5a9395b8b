import { extraFieldPath } from '@tracking/domain/extra-values';
import { can } from '@tracking/domain/permissions';
import { ASSET_FIELDS, fieldNames, fieldsVisibleTo } from '@tracking/domain/record-fields';
import { sharedFieldsSchema, type SharedFields } from '@tracking/domain/schemas/bulk-assets';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { z } from 'zod';
import { extraFormSchema } from '../../../common/extra-form.ts';
import { typedMoney, typedWholeNumber } from '../../../common/typed-numbers.ts';

/** A field that many assets can be given at once. */
export interface EditableField {
  id: string;
  label: string;
  control: 'text' | 'number' | 'date' | 'choice';
  choices: string[];
  /** Reads what was typed or chosen, and gives the changes to send. */
  schema: z.ZodType<SharedFields, string>;
  /** The changes that empty it. Null for a field that must have a value. */
  emptied: SharedFields | null;
}

type OwnName = Exclude<keyof SharedFields, 'extra'>;

interface Input extends Pick<EditableField, 'control'> {
  typed: z.ZodType<unknown, string>;
  choices?: string[];
}

const INPUTS: Record<(typeof ASSET_FIELDS)[OwnName]['kind'], Input> = {
  text: { control: 'text', typed: z.string() },
  date: { control: 'date', typed: z.string() },
  money: { control: 'number', typed: typedMoney() },
  years: { control: 'number', typed: typedWholeNumber },
  yesNo: { control: 'choice', typed: z.stringbool(), choices: ['Yes', 'No'] },
};

export function editableFieldsFor(
  { member, company }: Identity,
  extraFields: ExtraField[],
): EditableField[] {
  const shared: string[] = fieldNames(sharedFieldsSchema.shape);
  const names = fieldsVisibleTo(member, ASSET_FIELDS)
    .filter((name): name is OwnName => shared.includes(name))
    .filter((name) => name !== 'useTaxPaid' || can(member, 'administer'));
  return [...names.map((name) => ownField(name, company.currency)), ...extraFields.map(extraField)];
}

function ownField(name: OwnName, currency: string): EditableField {
  const { label, kind } = ASSET_FIELDS[name];
  const { control, typed, choices = [] } = INPUTS[kind];
  const units: Record<string, string> = { money: currency, years: 'years' };
  return {
    id: name,
    label: kind in units ? `${label} (${units[kind]})` : label,
    control,
    choices,
    schema: typed.transform((value): unknown => ({ [name]: value })).pipe(sharedFieldsSchema),
    emptied: sharedFieldsSchema.safeParse({ [name]: null }).data ?? null,
  };
}

function extraField(field: ExtraField): EditableField {
  return {
    id: extraFieldPath(field.id),
    label: field.name,
    control: field.type,
    choices: field.options,
    schema: z
      .string()
      .transform((typed) => ({ [field.id]: typed }))
      .pipe(extraFormSchema([field]))
      .transform((extra) => ({ extra })),
    emptied: { extra: { [field.id]: null } },
  };
}
