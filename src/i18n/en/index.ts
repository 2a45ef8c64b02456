import { app } from './app';
import { calculator } from './calculator';
import { input } from './input';
import { notebook } from './notebook';
import { preparation } from './preparation';

export const en = { ...app, input, ...notebook, ...calculator, ...preparation } as const;
