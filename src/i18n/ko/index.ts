import { app } from './app';
import { calculator } from './calculator';
import { input } from './input';
import { notebook } from './notebook';
import { preparation } from './preparation';

export const ko = { ...app, input, ...notebook, ...calculator, ...preparation };
