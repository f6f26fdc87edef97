import type { ErrorCode } from '../generated';

export type ErrorTexts = Partial<Record<ErrorCode, string>>;
