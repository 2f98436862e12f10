/** Schemas for what people type. Lengths count code points, as a person would. */
import { z } from 'zod';

// With the u flag a surrogate only matches when it stands alone. PostgreSQL can store neither it nor NUL.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
const VISIBLE = /[^\s\p{Cc}\p{Cf}\u115f\u1160\u3164\uffa0\u2800]/u;

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

interface TextRule {
  max: number;
  /** The message for an empty value. Without one, empty is allowed. */
  required?: string;
}

function typed({ max, required }: TextRule, tidy: (text: string) => string) {
  return z
    .string({ error: required ?? 'Enter text here.' })
    .refine((text) => !UNSTORABLE.test(text), {
      error: "This has a character that can't be saved.",
      abort: true,
    })
    .overwrite(tidy)
    .refine((text) => !required || VISIBLE.test(text), { error: required })
    .refine((text) => text.length <= max || (text.length <= max * 2 && countCharacters(text) <= max), {
      error: `Use at most ${max} characters.`,
    })
    .meta({ maxLength: max });
}

/** A name or title: trimmed, with pasted line breaks turned into spaces. */
export const line = (rule: TextRule) => typed(rule, (text) => text.replace(CONTROLS, ' ').trim());

/** A message, note or bio: trimmed, and otherwise kept as typed. */
export const paragraph = (rule: TextRule) => typed(rule, (text) => text.trim());

export const searchText = line({ max: 200 });
