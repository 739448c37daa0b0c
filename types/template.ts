import type examples from '@/locales/en/templateExamples';
import type messages from '@/locales/en/templates';

/** The kinds whose designs the gallery shows. Every other kind is an everyday print. */
export const GALLERY_KINDS = ['label', 'sticky', 'todo', 'card'] as const;
export type GalleryKind = (typeof GALLERY_KINDS)[number];

/** Kinds, field keys and option names are stored in saved templates, so none may be renamed. */
export type TemplateKind = keyof typeof examples;
export type FieldKey = keyof typeof messages.fields;
export type OptionName = keyof typeof messages.options;

/** Field values as typed and stored. A missing value stands for the field's default. */
export type FieldValues = Partial<Record<FieldKey, string>>;

export interface FieldError {
  code: keyof typeof messages.errors;
  limit?: number;
}

export type FieldErrors = Partial<Record<FieldKey, FieldError>>;
