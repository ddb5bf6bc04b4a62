export const anyOf = (...patterns: string[]): string => `(?:${patterns.join("|")})`;
export const matching = (...patterns: string[]): RegExp => new RegExp(anyOf(...patterns));
