import { z } from 'zod';
import { recordSchema } from '../sync/document';

export const LABEL_COLORS = ['blue', 'green', 'orange', 'purple', 'pink', 'teal'] as const;
export const MAX_LABEL_NAME_LENGTH = 100;

export const labelFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_LABEL_NAME_LENGTH, `Use at most ${MAX_LABEL_NAME_LENGTH} characters`),
  color: z.enum(LABEL_COLORS),
});

/** `mailLabels/{id}`. */
export const mailLabelSchema = recordSchema.extend({ name: z.string(), color: z.enum(LABEL_COLORS) });

export type LabelForm = z.infer<typeof labelFormSchema>;
export type MailLabel = z.infer<typeof mailLabelSchema>;

export function findLabelByName(labels: readonly MailLabel[], name: string): MailLabel | undefined {
  const normalizeName = (text: string): string => text.trim().normalize('NFC').toLowerCase();
  return labels.find((label) => normalizeName(label.name) === normalizeName(name));
}

/** The colour that the fewest of `labels` have. */
export function chooseLabelColor(labels: readonly Pick<MailLabel, 'color'>[]): MailLabel['color'] {
  const countUses = (color: string): number => labels.filter((label) => label.color === color).length;
  return LABEL_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
