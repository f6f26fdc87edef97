import { createContext } from 'react';

export type GetErrorMessage = (error: unknown) => string;

/** The app supplies the text for its API's errors, which the design system knows nothing of. */
export const ErrorMessageContext = createContext<GetErrorMessage>(() => 'Please try again.');
