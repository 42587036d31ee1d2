import { parseNumber, type Typed } from '@boiler/shared/rules/typedInput';
import { t } from 'i18next';
import { z } from 'zod';

/** Lets a form use one of the rules for typed text, with each problem put into words. */
export const typedSchema = <Value, Problem>(
  parse: (text: string) => Typed<Value, Problem>,
  explain: (problem: Problem) => string,
) =>
  z.string().transform((text, context) => {
    const typed = parse(text);
    if (typed.ok) return typed.value;
    context.addIssue(explain(typed.problem));
    return z.NEVER;
  });

export const typedNumberSchema = (unit: string) =>
  typedSchema(
    (text) => parseNumber(text, unit),
    (problem) => t(`common.typed.${problem}`),
  );
