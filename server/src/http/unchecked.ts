/**
 * A route's `serializerCompiler`, for a long answer that is built field by field and so holds
 * nothing to strip. Checking it against its schema would take longer than making it.
 */
export const unchecked = () => (answer: unknown) => JSON.stringify(answer);
