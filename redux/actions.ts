import { createAction } from '@reduxjs/toolkit';

/** Returns every slice to its initial state. */
export const resetAppState = createAction('app/resetState');
